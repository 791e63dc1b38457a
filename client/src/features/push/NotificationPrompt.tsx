import type {RequestKind} from '@covid-health/domain';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/ui/Button';
import {Notice} from '../../components/ui/Notice';
import {
  requestNotificationPermission,
  notificationPermission,
} from '../../device/notifications/notifications';

/** Gives the reason before the system's own question, which can be put only once. */
export function NotificationPrompt({kind}: {kind?: RequestKind}): ReactElement | null {
  const {t} = useTranslation();
  const [unasked, setUnasked] = useState(false);
  useEffect(() => {
    void notificationPermission().then(permission => setUnasked(permission === 'unasked'));
  }, []);
  if (!unasked) return null;
  return (
    <Notice tone="info" icon="bell" text={t(`push.offer.${kind ?? 'any'}`)}>
      <Button
        label={t('push.allow')}
        onPress={() => requestNotificationPermission().then(() => setUnasked(false))}
      />
    </Notice>
  );
}
