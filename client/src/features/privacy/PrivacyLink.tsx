import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/ui/Button';
import {useAppNavigation} from '../navigation/routes';

export function PrivacyLink(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="text"
      label={t('title.Privacy')}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
