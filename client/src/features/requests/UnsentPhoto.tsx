import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Action} from '../../components/Action';
import {Notice} from '../../components/Notice';
import {PickPhotoButton} from '../../components/PhotoField';
import {describeFailure} from '../../utils/describeFailure';
import {photoQueued, photoSettled, selectUnsentPhoto} from '../../utils/draftsSlice';
import {asFailure, type Failure} from '../../utils/failures';
import {uploadImage} from '../../utils/imagesApi';
import {pathOf} from '../../utils/requestsApi';
import {useAppDispatch, type SharedState} from '../../utils/thunks';

/** Sends a ticket's photo. If that fails the ticket stands, and only the photo is tried again. */
export function UnsentPhoto({ticketId}: {ticketId: string}): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const photo = useSelector((state: SharedState) => selectUnsentPhoto(state, ticketId));
  const [failure, setFailure] = useState<Failure | null>(null);
  useEffect(() => {
    if (!photo || failure) return;
    dispatch(uploadImage(`${pathOf({kind: 'ticket', id: ticketId})}/photo`, 'photo', photo))
      .then(() => dispatch(photoSettled(ticketId)))
      .catch((thrown: unknown) => setFailure(asFailure(thrown)));
  }, [dispatch, ticketId, photo, failure]);

  if (!photo) return null;
  if (!failure) return <Notice tone="info" icon="image" text={t('photo.sending')} />;
  return (
    <Notice tone="warning" spoken text={`${t('photo.notSent')} ${describeFailure(failure, t)}`}>
      <Action icon="refresh" label={t('photo.retry')} onPress={() => setFailure(null)} />
      <PickPhotoButton
        label={t('photo.another')}
        onPicked={picked => {
          dispatch(photoQueued({ticketId, photo: picked}));
          setFailure(null);
        }}
      />
      <Action label={t('photo.giveUp')} onPress={() => dispatch(photoSettled(ticketId))} />
    </Notice>
  );
}
