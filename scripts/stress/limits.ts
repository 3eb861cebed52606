import assert from 'node:assert/strict';
import { newId, newSectionId } from '@cemetery/core/ids';
import { readSheet } from '@cemetery/core/import/sheet';
import { LIMITS } from '@cemetery/core/limits';
import type { Edit } from '@cemetery/core/ops/draft';
import type { RunningServer } from '../../e2e/support/server';
import { signUp } from '../../server/test/support/client';
import { addPhotoRecord, picture } from '../../server/test/support/pictures';

interface Limit {
  name: string;
  /** Prepares an input of this size, and gives the attempt, which throws if it is refused. */
  prepare(size: number): Promise<() => unknown> | (() => unknown);
  under: number;
  over: number;
  named: RegExp;
}

function csv(rows: number, rowLength = 0): Uint8Array {
  return Buffer.from(`Name,Died,Notes\n${`Made Up,1912,${'x'.repeat(rowLength)}\n`.repeat(rows)}`);
}

export async function limits({ url }: RunningServer): Promise<void> {
  const keeper = await signUp(url);
  const saving = async (edits: Edit[]): Promise<() => unknown> => {
    const { cemeteryId } = await keeper.found();
    return () => keeper.save(cemeteryId, edits);
  };
  const section = (name: string, side: number): Edit => ({
    entity: 'section',
    id: newSectionId(),
    set: { name, rows: side, cols: side },
  });
  const burial = (set: object): Edit[] => [
    { entity: 'burial', id: newId(), set: { fullName: 'Made Up', ...set } },
  ];
  const { cemeteryId } = await keeper.found();
  const uploading = async (bytes: Buffer): Promise<() => unknown> => {
    const photoId = await addPhotoRecord(keeper, cemeteryId);
    return async () => {
      const { status, body } = await keeper.uploadPhoto(cemeteryId, photoId, bytes);
      if (status !== 200) throw new Error(body.message);
    };
  };
  const reading = (bytes: Uint8Array) => () => readSheet(bytes);

  const trials: Limit[] = [
    {
      name: 'section side',
      under: 200,
      over: 20_000,
      named: /200/,
      prepare: (side) => saving([section('Large', side)]),
    },
    {
      name: 'sections',
      under: 500,
      over: 5_000,
      named: /500/,
      prepare: (count) =>
        saving(Array.from({ length: count - 1 }, (_, n) => section(`S${n}`, 200))),
    },
    {
      name: 'name length',
      under: 200,
      over: 200_000,
      named: /200/,
      prepare: (length) => saving(burial({ fullName: 'x'.repeat(length) })),
    },
    {
      name: 'notes length',
      under: 20_000,
      over: 2_000_000,
      named: /20,000/,
      prepare: (length) => saving(burial({ notes: 'x'.repeat(length) })),
    },
    {
      name: 'import rows',
      under: 10_000,
      over: 1_000_000,
      named: /10,000/,
      prepare: (rows) => reading(csv(rows)),
    },
    {
      name: 'import bytes',
      under: 20_900_000,
      over: 200_000_000,
      named: /20 MB/,
      prepare: (bytes) => reading(csv(10_000, bytes / 10_000 - 14)),
    },
    {
      name: 'photo bytes',
      under: LIMITS.photoBytes,
      over: 10 * LIMITS.photoBytes,
      named: /15 MB/,
      prepare: async (bytes) => uploading(Buffer.concat([await picture().toBuffer()], bytes)),
    },
    {
      name: 'photo pixels',
      under: 60e6,
      over: 240e6,
      named: /60 megapixels/,
      prepare: async (pixels) => uploading(await picture(10_000, pixels / 10_000).toBuffer()),
    },
    {
      name: 'request bytes',
      under: LIMITS.requestBytes - 200,
      over: 10 * LIMITS.requestBytes,
      named: /5 MB/,
      prepare: (bytes) => () =>
        keeper.ok('/ops', { cemeteryId, ops: [], padding: 'x'.repeat(bytes) }),
    },
  ];

  for (const { name, prepare, under, over, named } of trials) {
    const [fitting, excessive] = [await prepare(under), await prepare(over)];
    const start = performance.now();
    await fitting();
    const middle = performance.now();
    await assert.rejects(async () => excessive(), named);
    const refusedMs = performance.now() - middle;
    console.log(
      `  ${name}: ${under} taken in ${Math.round(middle - start)} ms, ${over} refused in ${Math.round(refusedMs)} ms`,
    );
  }
}
