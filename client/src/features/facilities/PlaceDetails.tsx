import type {Centre} from '@covid-health/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../components/ui/Button';
import {CallButton} from '../../components/ui/CallButton';
import {Body, Heading, Muted} from '../../components/ui/Text';
import {useToast} from '../../components/ui/Toast';
import {layout} from '../../components/ui/layout';
import {openDirections} from '../../device/system/links';

/** Where a place is, when it is open, and how to reach it. */
export function PlaceDetails({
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
        {place.hours !== '' && <Muted>{t('facility.hours', {hours: place.hours})}</Muted>}
        {place.phone !== '' && (
          <Muted selectable>{t('facility.phone', {phone: place.phone})}</Muted>
        )}
      </View>
      <View style={layout.wrap}>
        <CallButton phone={place.phone} label={t('common.call')} />
        <Button
          icon="directions"
          label={t('common.directions')}
          onPress={() => openDirections(place).catch(() => toast.show(t('common.cannotOpen')))}
        />
      </View>
    </View>
  );
}
