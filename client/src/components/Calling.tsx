import {dialDigits, type Centre, type Contact} from '@covid-health/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Action} from './Action';
import {useToast} from './Toast';
import {Body, Heading, Muted} from './Words';
import {layout} from './layout';
import {dial, openDirections} from '../device/links';

export function CallButton({phone, label = phone}: {phone: string; label?: string}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  return (
    <Action
      icon="phone"
      label={label}
      spokenLabel={t('common.callNumber', {phone})}
      onPress={() => dial(dialDigits(phone)).catch(() => toast.say(t('common.cannotOpen')))}
    />
  );
}

export function ContactLine({contact}: {contact: Contact}): ReactElement {
  return (
    <View style={[layout.wrap, layout.spread]}>
      <Body style={layout.shrink}>{contact.label}</Body>
      <CallButton phone={contact.phone} />
    </View>
  );
}

/** Where a place is, when it is open, and how to reach it. */
export function Whereabouts({
  place,
  children,
}: {
  place: Centre;
  children?: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  return (
    <View style={layout.snug}>
      <Heading>{place.name}</Heading>
      {children}
      <Body selectable>{place.addressText}</Body>
      <View>
        <Muted>{t('facility.hours', {hours: place.hours})}</Muted>
        <Muted selectable>{t('facility.phone', {phone: place.phone})}</Muted>
      </View>
      <View style={layout.wrap}>
        <CallButton phone={place.phone} label={t('common.call')} />
        <Action
          icon="directions"
          label={t('common.directions')}
          onPress={() => openDirections(place).catch(() => toast.say(t('common.cannotOpen')))}
        />
      </View>
    </View>
  );
}
