import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Action} from './Action';
import {Notice} from './Notice';
import {askToNotify, notificationPermission} from '../device/notifications';

/** Gives the reason before the system's own question, which can be put only once. */
export function NotifyOffer(): ReactElement | null {
  const {t} = useTranslation();
  const [unasked, setUnasked] = useState(false);
  useEffect(() => {
    void notificationPermission().then(permission => setUnasked(permission === 'unasked'));
  }, []);
  if (!unasked) return null;
  return (
    <Notice tone="info" icon="bell" text={t('push.offer')}>
      <Action label={t('push.allow')} onPress={() => askToNotify().then(() => setUnasked(false))} />
    </Notice>
  );
}
