import {createApiError} from '../../api/ApiError';
import {api} from '../../api/api';
import {photoPart, type PickedPhoto} from '../../device/media/photoPicker';
import type {AppThunk} from '../../utils/redux';

// Five megabytes take minutes on a weak signal.
const transferMs = 165_000;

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
        extraMs: transferMs,
        read: async response => toDataUri(await response.blob()),
      }),
    }),
    uploadImage: build.mutation<unknown, {path: string; body: FormData}>({
      query: ({path, body}) => ({path, method: 'POST', body, extraMs: transferMs}),
      invalidatesTags: ['Request', 'Resource'],
    }),
  }),
});

export const {usePrivateImageQuery} = imagesApi;

export function uploadImage(
  path: string,
  field: string,
  photo: PickedPhoto,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const body = new FormData();
    const part = await photoPart(photo).catch(() => {
      throw createApiError('photoGone');
    });
    body.append(field, part, field);
    await dispatch(imagesApi.endpoints.uploadImage.initiate({path, body}, {track: false})).unwrap();
  };
}
