import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {toApiError, type ApiError} from '../../api/ApiError';
import {describeError} from '../../api/describeError';
import {urls} from '../../api/urls';
import {PickPhotoButton} from '../../components/form/PhotoField';
import {Button} from '../../components/ui/Button';
import {Notice} from '../../components/ui/Notice';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {photoQueued, photoSettled, selectUnsentPhoto} from '../drafts/draftsSlice';
import {uploadImage} from '../photos/imagesApi';

/** Sends a ticket's photo. If that fails the ticket stands, and only the photo is tried again. */
export function UnsentPhoto({ticketId}: {ticketId: string}): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const photo = useAppSelector(state => selectUnsentPhoto(state, ticketId));
  const [error, setError] = useState<ApiError | null>(null);
  useEffect(() => {
    if (!photo || error) return;
    dispatch(uploadImage(urls.ticketPhoto(ticketId), 'photo', photo))
      .then(() => dispatch(photoSettled(ticketId)))
      .catch((thrown: unknown) => setError(toApiError(thrown)));
  }, [dispatch, ticketId, photo, error]);

  if (!photo) return null;
  if (!error) return <Notice tone="info" icon="image" text={t('photo.sending')} />;
  return (
    <Notice tone="warning" live text={`${t('photo.notSent')} ${describeError(error, t)}`}>
      <Button icon="refresh" label={t('photo.retry')} onPress={() => setError(null)} />
      <PickPhotoButton
        label={t('photo.another')}
        onPicked={picked => {
          dispatch(photoQueued({ticketId, photo: picked}));
          setError(null);
        }}
      />
      <Button label={t('photo.giveUp')} onPress={() => dispatch(photoSettled(ticketId))} />
    </Notice>
  );
}
