/** Stands in for expo-file-system, and refuses what its Swift and Kotlin halves refuse. */
export const disk = new Map<string, Uint8Array | 'folder'>();

const ROOTS = { document: 'file:///document', cache: 'file:///cache' };
export const Paths = ROOTS;

export function resetDisk() {
  disk.clear();
  for (const root of Object.values(ROOTS)) disk.set(root, 'folder');
}

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

function put(uri, content, { replace = false } = {}) {
  if (disk.get(parentOf(uri)) !== 'folder') throw new Error(`No folder for ${uri}`);
  if (disk.has(uri) && !replace) throw new Error(`${uri} exists`);
  disk.set(uri, content);
}

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get exists() {
    return disk.has(this.uri);
  }
  get content() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return disk.get(this.uri);
  }
  delete() {
    if (this.content)
      for (const uri of disk.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) disk.delete(uri);
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (intermediates) disk.set(parentOf(this.uri), 'folder');
    put(this.uri, 'folder', { replace: idempotent });
  }
}

export class File extends Entry {
  get name() {
    return this.uri.split('/').at(-1);
  }
  create = () => put(this.uri, new Uint8Array());
  write = (bytes) => put(this.uri, bytes, { replace: true });
  bytes = async () => this.content;
  base64 = async () => Buffer.from(this.content).toString('base64');
  rename = (name) => this.move(new File(parentOf(this.uri), name));
  move({ uri }) {
    put(uri, this.content);
    disk.delete(this.uri);
    this.uri = uri;
  }
  open() {
    return {
      writeBytes: (bytes) => this.write(Uint8Array.from([...this.content, ...bytes])),
      close() {},
    };
  }
}
