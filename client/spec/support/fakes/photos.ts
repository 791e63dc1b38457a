import {randomUUID} from 'node:crypto';

import {phone} from '../phone';

function cached(bytes, extension) {
  const uri = `file:///cache/${randomUUID()}.${extension}`;
  phone.files.set(uri, bytes);
  return uri;
}

const decode = bytes => hostNode.sharp()(Buffer.from(bytes));

/** Copies the file as it is, whatever its kind and size. */
export const imagePicker = {
  async launchImageLibraryAsync() {
    const bytes = phone.photoToPick;
    if (!bytes) return {canceled: true, assets: null};
    const {format} = await decode(bytes)
      .metadata()
      .catch(() => ({format: 'jpeg'}));
    return {canceled: false, assets: [{uri: cached(bytes, format), mimeType: `image/${format}`}]};
  },
};

/** Turns the picture upright as it loads it. A resize to a larger size enlarges. */
function manipulate(uri) {
  const picture = decode(phone.files.get(uri)).autoOrient();
  const context = {
    resize(size) {
      picture.resize(size.width, size.height);
      return context;
    },
    async renderAsync() {
      const rendered = picture.clone();
      const {width, height} = (await rendered.raw().toBuffer({resolveWithObject: true})).info;
      async function saveAsync({format, compress}) {
        const options = format === 'jpeg' ? {quality: compress * 100} : {};
        return {uri: cached(await rendered.toFormat(format, options).toBuffer(), format)};
      }
      return {width, height, saveAsync, release() {}};
    },
    release() {},
  };
  return context;
}

export const imageManipulator = {
  ImageManipulator: {manipulate},
  SaveFormat: {JPEG: 'jpeg', PNG: 'png'},
};
