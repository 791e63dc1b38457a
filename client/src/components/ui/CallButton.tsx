import {dialDigits} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {useToast} from './Toast';
import {dial} from '../../device/system/links';

export function CallButton({phone, label = phone}: {phone: string; label?: string}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  return (
    <Button
      icon="phone"
      label={label}
      accessibilityLabel={t('common.callNumber', {phone})}
      onPress={() => dial(dialDigits(phone)).catch(() => toast.show(t('common.cannotOpen')))}
    />
  );
}
