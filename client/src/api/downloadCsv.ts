import type {RequestOptions} from './fetchFromServer';
import {requestOrThrow} from './request';
import {saveFile} from '../device/media/saveFile';
import type {AppThunk} from '../utils/redux';

export function downloadCsv(name: string, options: RequestOptions): AppThunk<Promise<void>> {
  return async dispatch => {
    // As bytes: reading it as text would drop the mark that tells Excel it is UTF-8.
    const file = await dispatch(
      requestOrThrow<ArrayBuffer>({...options, read: response => response.arrayBuffer()}),
    );
    await saveFile({name, mimeType: 'text/csv', bytes: new Uint8Array(file)});
  };
}
