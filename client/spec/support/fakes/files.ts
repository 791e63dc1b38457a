import {posix} from 'node:path';

import {phone} from '../phone';

const toUri = parts => parts.map(part => part.uri ?? part).join('/');

class Directory {
  constructor(...parts) {
    this.uri = toUri(parts);
  }

  get contents() {
    return [...phone.files.keys()].filter(uri => uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.contents.length > 0;
  }

  create() {}

  list() {
    return this.contents.map(uri => new File(uri));
  }

  delete() {
    for (const uri of this.contents) phone.files.delete(uri);
  }
}

/** A real File as well, so that Node's fetch can upload it. */
class File extends hostNode.webApis.File {
  constructor(...parts) {
    const uri = toUri(parts);
    super([phone.files.get(uri) ?? ''], posix.basename(uri), {type: 'image/jpeg'});
    this.uri = uri;
  }

  get exists() {
    return phone.files.has(this.uri);
  }

  get size() {
    return phone.files.get(this.uri)?.length ?? 0;
  }

  create() {
    this.write(new Uint8Array());
  }

  delete() {
    phone.files.delete(this.uri);
  }

  write(bytes) {
    phone.files.set(this.uri, bytes);
  }

  async move(destination) {
    destination.write(phone.files.get(this.uri));
    phone.files.delete(this.uri);
    this.uri = destination.uri;
  }
}

export const fileSystem = {
  Directory,
  File,
  Paths: {cache: 'file:///cache', document: 'file:///documents', basename: posix.basename},
};

export const sharing = {
  async shareAsync(uri, {mimeType}) {
    phone.sharedFiles.push({name: posix.basename(uri), mimeType, bytes: phone.files.get(uri)});
  },
};
