import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {selectOnline} from '../../api/connectionSlice';
import {describeError} from '../../api/describeError';
import {PickPhotoButton} from '../../components/form/PhotoField';
import {Badge} from '../../components/ui/Badge';
import {Button} from '../../components/ui/Button';
import {Notice} from '../../components/ui/Notice';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {photoQueued, photoSettled, selectUnsentPhoto} from '../drafts/draftsSlice';
import {selectPhotoError} from '../photos/photoErrorsSlice';
import {sendPhotos} from '../photos/sendPhotos';

export function UnsentPhotoBadge({ticketId}: {ticketId: string}): ReactElement | null {
  const {t} = useTranslation();
  const photo = useAppSelector(state => selectUnsentPhoto(state, ticketId));
  return photo ? <Badge tone="warning" icon="image" label={t('photo.missing')} /> : null;
}

export function UnsentPhoto({ticketId}: {ticketId: string}): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const photo = useAppSelector(state => selectUnsentPhoto(state, ticketId));
  const error = useAppSelector(state => selectPhotoError(state, ticketId));
  if (!photo) return null;
  if (!online) return <Notice tone="warning" icon="image" text={t('photo.waiting')} />;
  if (!error) return <Notice tone="info" icon="image" text={t('photo.sending')} />;
  return (
    <Notice tone="warning" live text={`${t('photo.notSent')} ${describeError(error, t)}`}>
      <Button icon="refresh" label={t('photo.retry')} onPress={() => dispatch(sendPhotos())} />
      <PickPhotoButton
        label={t('photo.another')}
        onPicked={picked => dispatch(photoQueued({ticketId, photo: picked}))}
      />
      <Button label={t('photo.giveUp')} onPress={() => dispatch(photoSettled(ticketId))} />
    </Notice>
  );
}
