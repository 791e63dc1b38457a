import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useOperatorQuery} from './operatorApi';
import {Screen} from '../../components/ui/Screen';
import {Body, Heading} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {LanguagePicker} from '../settings/LanguagePicker';

// docs/security.md has the facts that these must stay true to.
const sections = ['kept', 'seen', 'sharing', 'device', 'deleting'] as const;

export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation();
  const {stateName, contact} = useOperatorQuery().data ?? {};
  return (
    <Screen>
      <LanguagePicker />
      <Body>{t('privacy.purpose', {stateName: stateName ?? t('privacy.yourState')})}</Body>
      {sections.map(section => (
        <View key={section} style={layout.snug}>
          <Heading>{t(`privacy.${section}.title`)}</Heading>
          <Body>{t(`privacy.${section}.text`)}</Body>
        </View>
      ))}
      <View style={layout.snug}>
        <Heading>{t('privacy.questions')}</Heading>
        <Body selectable>{contact ?? t('privacy.askDistrict')}</Body>
      </View>
    </Screen>
  );
}
