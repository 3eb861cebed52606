export class PhotoFolder {
  private readonly cacheName: string;

  constructor(copyId: number) {
    this.cacheName = `photos-${copyId}`;
  }

  async write(photoId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    const cache = await caches.open(this.cacheName);
    await cache.put(`/${photoId}.jpg`, new Response(new Blob([bytes], { type: 'image/jpeg' })));
  }

  async read(photoId: string): Promise<Uint8Array | null> {
    const blob = await this.formPart(photoId);
    return blob && new Uint8Array(await blob.arrayBuffer());
  }

  async uri(photoId: string): Promise<string | null> {
    const blob = await this.formPart(photoId);
    return blob && URL.createObjectURL(blob);
  }

  async formPart(photoId: string): Promise<Blob | null> {
    const response = await caches.match(`/${photoId}.jpg`, { cacheName: this.cacheName });
    return response?.blob() ?? null;
  }

  async wipe(): Promise<void> {
    await caches.delete(this.cacheName);
  }
}
