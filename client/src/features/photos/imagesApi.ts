import {maxTransferMs} from '@covid-health/domain';

import {createApiError} from '../../api/ApiError';
import {api} from '../../api/api';
import {photoPart, type PickedPhoto} from '../../device/media/photoPicker';
import type {AppThunk} from '../../utils/redux';

type UploadQuery = {ifVersion?: number; imageKey?: string};

function toDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

const imagesApi = api.injectEndpoints({
  endpoints: build => ({
    // An image element sends no token on the web, and on a phone would cache the picture on disk.
    privateImage: build.query<string, {path: string; imageKey: string}>({
      query: ({path}) => ({
        path,
        extraMs: maxTransferMs,
        read: async response => toDataUri(await response.blob()),
      }),
    }),
    uploadImage: build.mutation<unknown, {path: string; body: FormData; query?: UploadQuery}>({
      query: ({path, body, query}) => ({
        path,
        query,
        method: 'POST',
        body,
        extraMs: maxTransferMs,
      }),
      invalidatesTags: ['Request', 'Resource'],
    }),
  }),
});

export const {usePrivateImageQuery} = imagesApi;

export function uploadImage(
  path: string,
  field: string,
  photo: PickedPhoto,
  query?: UploadQuery,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const body = new FormData();
    const part = await photoPart(photo).catch(() => {
      throw createApiError('photoGone');
    });
    body.append(field, part, field);
    const upload = imagesApi.endpoints.uploadImage.initiate({path, body, query}, {track: false});
    await dispatch(upload).unwrap();
  };
}
