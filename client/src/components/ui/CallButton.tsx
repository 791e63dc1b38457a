import {phoneNumbersIn} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {useToast} from './Toast';
import {dial} from '../../device/system/links';

/** One button for each number in `phone`. Where there are several, each says its own. */
export function CallButton({phone, label}: {phone: string; label?: string}): ReactElement[] {
  const {t} = useTranslation();
  const toast = useToast();
  const numbers = phoneNumbersIn(phone);
  return numbers.map(({text, digits}) => (
    <Button
      key={digits}
      icon="phone"
      label={label && numbers.length === 1 ? label : text}
      accessibilityLabel={t('common.callNumber', {phone: text})}
      onPress={() => dial(digits).catch(() => toast.show(t('common.cannotOpen')))}
    />
  ));
}
