import { Directory, File, Paths } from 'expo-file-system';

/** One cemetery's pictures on this device. The documents folder is one that the system never clears. */
export class PhotoFolder {
  private readonly directory: Directory;

  constructor(copyId: number) {
    this.directory = new Directory(Paths.document, 'photos', String(copyId));
  }

  async write(photoId: string, bytes: Uint8Array): Promise<void> {
    this.directory.create({ intermediates: true, idempotent: true });
    // Renamed only once it is whole, so that a full disk leaves no half picture to be taken for one.
    const partial = new File(this.directory, `${photoId}.part`);
    partial.write(bytes);
    partial.rename(`${photoId}.jpg`);
  }

  async read(photoId: string): Promise<Uint8Array | null> {
    return this.find(photoId)?.bytes() ?? null;
  }

  /** For showing the picture. */
  async uri(photoId: string): Promise<string | null> {
    return this.find(photoId)?.uri ?? null;
  }

  /** For a `FormData`. React Native's takes a file's address in place of a `Blob`. */
  async formPart(photoId: string): Promise<Blob | null> {
    const file = this.find(photoId);
    return file && ({ uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob);
  }

  async wipe(): Promise<void> {
    if (this.directory.exists) this.directory.delete();
  }

  private find(photoId: string): File | null {
    const file = new File(this.directory, `${photoId}.jpg`);
    return file.exists ? file : null;
  }
}
