// The part of expo-file-system that exports use, failing where its Swift and Kotlin both fail.

const CACHE = 'file:///app/cache/';
const FOLDER = Symbol('folder');

/** From each address to a file's text, or to `FOLDER`. */
const entries = new Map();

export const fakeDisk = {
  isFull: false,
  files: () => Object.fromEntries([...entries].filter(([, entry]) => entry !== FOLDER)),
  reset: () => {
    fakeDisk.isFull = false;
    entries.clear();
    entries.set(CACHE, FOLDER);
  },
};

const join = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');

const put = (uri, entry) => {
  if (!entries.has(uri.replace(/[^/]+\/?$/, ''))) throw new Error('No such file or directory');
  entries.set(uri, entry);
};

export class Directory {
  constructor(...parts) {
    this.uri = `${join(parts)}/`;
  }

  get exists() {
    return entries.has(this.uri);
  }

  create() {
    if (this.exists) throw new Error(`File '${this.uri}' already exists`);
    put(this.uri, FOLDER);
  }

  delete() {
    if (!this.exists) throw new Error('Unable to delete file or directory: path does not exist');
    for (const uri of entries.keys()) if (uri.startsWith(this.uri)) entries.delete(uri);
  }
}

export class File {
  constructor(...parts) {
    this.uri = join(parts);
  }

  write(text) {
    if (fakeDisk.isFull) throw new Error('No space left on device');
    put(this.uri, text);
  }
}

export const Paths = { cache: new Directory(CACHE) };

fakeDisk.reset();
