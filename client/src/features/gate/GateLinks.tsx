import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {LinkCard} from '../../components/ui/LinkCard';
import {useAppNavigation} from '../navigation/routes';

export function GateLink(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <LinkCard
      icon="account-check"
      title={t('title.Gate')}
      detail={t('gate.linkHint')}
      onPress={() => navigate('Gate')}
    />
  );
}

export function HelplineLink(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <LinkCard
      icon="account-plus"
      title={t('walkIn.link')}
      detail={t('walkIn.linkHint')}
      onPress={() => navigate('WalkIn')}
    />
  );
}
