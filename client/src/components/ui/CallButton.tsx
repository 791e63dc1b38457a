import {phoneNumbersIn} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {IconButton} from './IconButton';
import {useToast} from './Toast';
import {dial} from '../../device/system/links';

function useDial(): (digits: string) => Promise<unknown> {
  const {t} = useTranslation();
  const toast = useToast();
  return digits => dial(digits).catch(() => toast.show(t('common.cannotOpen')));
}

/** For a row with no room for words. */
export function CallIconButton({phone}: {phone: string}): ReactElement[] {
  const {t} = useTranslation();
  const call = useDial();
  return phoneNumbersIn(phone).map(({text, digits}) => (
    <IconButton
      key={digits}
      icon="phone"
      label={t('common.callNumber', {phone: text})}
      onPress={() => call(digits)}
    />
  ));
}

/** One button for each number in `phone`. Where there are several, each says its own. */
export function CallButton({phone, label}: {phone: string; label?: string}): ReactElement[] {
  const {t} = useTranslation();
  const call = useDial();
  const numbers = phoneNumbersIn(phone);
  return numbers.map(({text, digits}) => (
    <Button
      key={digits}
      icon="phone"
      label={label && numbers.length === 1 ? label : text}
      accessibilityLabel={t('common.callNumber', {phone: text})}
      onPress={() => call(digits)}
    />
  ));
}
