import {uploadImage} from './imagesApi';
import {photoErrorChanged} from './photoErrorsSlice';
import {caught} from '../../api/ApiError';
import {urls} from '../../api/urls';
import type {AppThunk} from '../../utils/redux';
import {photoSettled, selectUnsentPhoto, selectUnsentPhotos} from '../drafts/draftsSlice';

/** Sends the photos whose tickets have arrived. If one fails its ticket stands. */
export function sendPhotos(): AppThunk<Promise<void>> {
  return (dispatch, getState, {enqueue}) =>
    enqueue('photos', async () => {
      for (const ticketId of Object.keys(selectUnsentPhotos(getState()))) {
        const photo = selectUnsentPhoto(getState(), ticketId);
        if (!photo) continue;
        dispatch(photoErrorChanged({ticketId, error: null}));
        try {
          await dispatch(uploadImage(urls.ticketPhoto(ticketId), 'photo', photo));
          dispatch(photoSettled(ticketId));
        } catch (thrown) {
          dispatch(photoErrorChanged({ticketId, error: caught(thrown)}));
        }
      }
    });
}
