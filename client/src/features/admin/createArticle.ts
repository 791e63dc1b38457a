import {isClientError, toApiError} from '../../api/ApiError';
import {findArrival, type Arrival} from '../../api/findArrival';
import {urls} from '../../api/urls';
import type {PickedPhoto} from '../../device/media/photoPicker';
import type {AppThunk} from '../../utils/redux';
import {uploadImage} from '../photos/imagesApi';
import {deleteResource, saveResource} from '../resources/resourcesApi';

const resource = 'articles';
const unfinishedKeyOf = (key: string): string => `${key}-unfinished`;

function createUnfinished(body: object, key: string): AppThunk<Promise<string>> {
  return async dispatch => {
    try {
      const unpublished = {...body, published: false};
      return (await dispatch(saveResource({resource, body: unpublished, key}))).id;
    } catch (thrown) {
      const error = toApiError(thrown);
      if (isClientError(error) && error.code === 'key_reused' && error.id) return error.id;
      throw thrown;
    }
  };
}

/** Deletes what a save made to hold an image, unless the save was completed. */
export function removeUnfinishedArticle(key: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const {id} = (await dispatch(findArrival(unfinishedKeyOf(key)))) ?? {};
    if (!id || (await dispatch(findArrival(key)))) return;
    await dispatch(deleteResource({resource, id})).catch((thrown: unknown) => {
      if (toApiError(thrown).code !== 'not_found') throw thrown;
    });
  };
}

/**
 * An image needs an article to go to, so one is first made unpublished. Only the last step takes the
 * draft's key: the article has arrived when all of it has.
 */
export function createArticle(
  body: object,
  key: string,
  image: PickedPhoto | null,
): AppThunk<Promise<Arrival>> {
  return async dispatch => {
    if (!image) {
      await dispatch(removeUnfinishedArticle(key));
      return dispatch(saveResource({resource, body, key}));
    }
    const id = await dispatch(createUnfinished(body, unfinishedKeyOf(key)));
    await dispatch(uploadImage(urls.articleImage(id), 'image', image));
    return dispatch(saveResource({resource, id, body, key}));
  };
}
