import { newId } from '@cemetery/core/ids';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Client, signUp } from './support/client';
import { startTestServer } from './support/server';

let server;
let visitor: Client;
let keeper: Client;

beforeAll(async () => {
  server = await startTestServer();
  visitor = new Client(server.url);
  keeper = await signUp(server.url);
});
afterAll(() => server.close());

function person(fullName, set = {}, id = newId()) {
  return { entity: 'burial', id, set: { fullName, surname: fullName.split(' ').at(-1), ...set } };
}

async function found(options = {}, owner = keeper) {
  const made = await owner.found(options);
  const { cemeteryId } = made;
  const { address } = (await owner.get('/publish', { cemeteryId })).body;
  const nobody = new Client(owner.url);
  const search = (surname, page = '1') => nobody.get(`${address}/search`, { surname, page });
  return {
    ...made,
    address,
    search,
    save: (...edits) => owner.save(cemeteryId, edits),
    publish: async () => (await owner.ok('/publish', { cemeteryId })).publication,
    names: async (surname) => (await search(surname)).body.results.map(({ name }) => name),
    html: async (surname, page = '1') =>
      String((await nobody.get(address, { surname, page })).bytes),
    async addPhoto(background) {
      const photoId = newId();
      await owner.save(cemeteryId, [
        { entity: 'photo', id: photoId, set: { width: 8, height: 8 } },
      ]);
      const create = { width: 8, height: 8, channels: 3, background };
      const upload = await owner.uploadPhoto(
        cemeteryId,
        photoId,
        await sharp({ create }).jpeg().toBuffer(),
      );
      return { photoId, key: upload.body.storageKey };
    },
  };
}

test('nothing is public before publishing, after unpublishing or below Pro', async () => {
  const hill = await found();
  const { cemeteryId, address } = hill;
  const setTier = (tier) => hill.save({ entity: 'cemetery', id: cemeteryId, set: { tier } });
  const statuses = async () => [
    (await visitor.get(address)).status,
    (await hill.search('x')).status,
  ];
  expect(await statuses()).toEqual([404, 404]);
  expect(await hill.html('')).not.toContain('Test Hill');
  await hill.publish();
  expect(await statuses()).toEqual([200, 200]);
  await setTier('solo');
  expect(await statuses()).toEqual([404, 404]);
  expect((await keeper.post('/publish', { cemeteryId })).body.code).toBe('tier');
  await setTier('pro');
  expect(await keeper.ok('/unpublish', { cemeteryId })).toEqual({ address, publication: null });
  expect(await statuses()).toEqual([404, 404]);
});

test('only the keeper publishes, and an address stays with its cemetery', async () => {
  const hill = await found();
  const { cemeteryId } = hill;
  const others = [visitor, await signUp(server.url), await keeper.addVolunteer(cemeteryId)];
  for (const path of ['/publish', '/unpublish']) {
    const replies = await Promise.all(others.map((other) => other.post(path, { cemeteryId })));
    expect(replies.map(({ status }) => status)).toEqual([401, 403, 403]);
  }
  expect(hill.address).toMatch(/^\/public\/test-hill-\w{8}$/);
  expect((await found({ name: hill.address.slice(8) })).address).not.toBe(hill.address);
  await hill.save({ entity: 'cemetery', id: cemeteryId, set: { name: 'Renamed' } });
  expect((await keeper.ok('/publish', { cemeteryId })).address).toBe(hill.address);
});

test('the page changes only with publishing', async () => {
  const hill = await found();
  const id = newId();
  await hill.save(person('Ida Moss', {}, id));
  await hill.publish();
  await hill.save(person('Ada Moss', {}, id));
  expect(await hill.names('moss')).toEqual(['Ida Moss']);
  await hill.publish();
  expect(await hill.names('moss')).toEqual(['Ada Moss']);
});

test('no private field reaches the snapshot or any public reply', async () => {
  const hill = await found();
  const { at, cemeteryId } = hill;
  const ownerId = newId();
  const secret = (...fields) =>
    Object.fromEntries(fields.map((field) => [field, `SECRET ${field}`]));
  const hidden = secret(
    'locationNote',
    'otherNames',
    'funeralHome',
    'officiant',
    'inscription',
    'notes',
  );
  await hill.save(person('Ida Moss', { cellId: at(2, 2), ...hidden }), person('Eli Moss', hidden));
  await hill.publish();
  const unsold = (await hill.search('moss')).body;

  const deed = {
    ...secret('name', 'contact', 'deedNumber'),
    priceCents: 7_654_321,
    purchaseDate: { year: 1777 },
  };
  const transfer = {
    ...secret('note'),
    toOwnerId: ownerId,
    cellIds: [at(2, 2)],
    recordedAt: new Date().toISOString(),
  };
  await hill.save(
    { entity: 'cemetery', id: cemeteryId, set: secret('deedWording', 'town') },
    { entity: 'owner', id: ownerId, set: deed },
    { entity: 'transfer', id: newId(), set: transfer },
    { entity: 'cell', id: at(2, 2), set: { ownerId, ...secret('notes', 'reference') } },
    { entity: 'cell', id: at(2, 3), set: { ownerId } },
    { entity: 'cell', id: at(2, 4), set: { reserved: true } },
    person('SECRET Moss', { deletedAt: new Date().toISOString() }),
    person('SECRET Moss', { birth: { year: 1990 }, cellId: at(1, 1) }),
  );
  await hill.publish();
  const { body } = await hill.search('moss');
  const stored = await server.db
    .selectFrom('publicPages')
    .select('snapshot')
    .where('cemeteryId', '=', cemeteryId)
    .execute();
  const everything = JSON.stringify([stored, body, await hill.html('moss'), await hill.html('')]);
  expect(everything).toContain('Ida Moss');
  expect(everything).not.toMatch(
    new RegExp(`SECRET|76543|\\b1777|${ownerId}|${cemeteryId}|${keeper.user.email}`),
  );
  expect(body).toEqual(unsold);
  expect(await hill.names('secret')).toEqual([]);
});

test('leaves out and counts those who may be living', async () => {
  const hill = await found();
  const born = (age) => ({ birth: { year: new Date().getUTCFullYear() - age } });
  await hill.save(
    person('A Voss', born(110)),
    person('B Voss', born(111)),
    person('C Voss', { ...born(50), burialDate: born(1).birth }),
    person('D Voss'),
  );
  expect(await hill.publish()).toMatchObject({ burials: 3, mayBeLiving: 1 });
  expect(await hill.names('voss')).toEqual(['B Voss', 'C Voss', 'D Voss']);
});

test('a photo can be fetched only while the current snapshot shows it', async () => {
  const [hill, other] = [await found(), await found()];
  const [shown, hidden] = [await hill.addPhoto('red'), await hill.addPhoto('blue')];
  const [id, unsent] = [newId(), newId()];
  await hill.save(
    { entity: 'photo', id: unsent, set: { width: 8, height: 8 } },
    person('A Kerr', { photoId: shown.photoId, photoPublic: true }, id),
    person('B Kerr', { photoId: hidden.photoId }),
    person('C Kerr', { photoId: unsent, photoPublic: true }),
  );
  const fetchPhoto = ({ address }, { key }) => visitor.get(`${address}/photos/${key}`);
  expect(await hill.publish()).toMatchObject({ photos: 1, photosWaiting: 1 });
  expect((await hill.search('kerr')).body.results.map(({ photo }) => photo)).toEqual([
    `${hill.address}/photos/${shown.key}`,
    null,
    null,
  ]);
  expect((await sharp((await fetchPhoto(hill, shown)).bytes).metadata()).format).toBe('jpeg');
  expect((await fetchPhoto(hill, hidden)).status).toBe(404);
  await other.publish();
  expect((await fetchPhoto(other, shown)).status).toBe(404);

  await hill.save({ entity: 'burial', id, set: { photoPublic: false } });
  await hill.publish();
  expect((await fetchPhoto(hill, shown)).status).toBe(404);
});

test('searches surnames whatever their case, accents and punctuation', async () => {
  const hill = await found();
  await hill.save(
    person('Anna Müller'),
    person('Eli O’Brien'),
    person('Abe Bergen'),
    person('Jan van der Berg', { surname: 'van der Berg' }),
    person('Roy Dodd Jr', { surname: '' }),
  );
  await hill.publish();
  expect(await hill.names('MULLER')).toEqual(['Anna Müller']);
  expect(await hill.names(' o brien')).toEqual(['Eli O’Brien']);
  expect(await hill.names('berg')).toEqual(['Jan van der Berg', 'Abe Bergen']);
  expect(await hill.names('dodd')).toEqual(['Roy Dodd Jr']);
  for (const surname of ['anna', '', '%']) expect(await hill.names(surname)).toEqual([]);
  expect((await hill.search('x'.repeat(201))).status).toBe(400);
});

test('the small map follows the section’s numbering and corner', async () => {
  const hill = await found({ rows: 3, cols: 40 });
  await hill.save(
    {
      entity: 'section',
      id: hill.sectionId,
      set: { rowStyle: 'letters', firstPlot: 101, corner: 'bottom-right' },
    },
    { entity: 'cell', id: hill.at(3, 1), set: { kind: 'tree' } },
    person('Ida Moss', { cellId: hill.at(1, 2), death: { year: 1912 } }),
  );
  await hill.publish();
  const [result] = (await hill.search('moss')).body.results;
  expect(result).toMatchObject({ section: 'North', row: 'A', plot: '102', death: { year: 1912 } });
  expect(result.grid).toMatchObject({ rows: ['C', 'B', 'A'], x: 9, y: 2 });
  expect([result.grid.plots[9], result.grid.ground[0]]).toEqual(['102', '..........t']);
});

test('pages are small, complete and keep markup as text', async () => {
  const hill = await found({ name: '<i>Hill</i>', rows: 20, cols: 20 });
  const people = Array.from({ length: 25 }, (_, n) =>
    person(`<script>${n} ${'é'.repeat(170)} Lind`, { cellId: hill.at(10, 10) }),
  );
  const squares = Array.from({ length: 400 }, (_, n) => [1 + Math.floor(n / 20), 1 + (n % 20)]);
  const trees = squares.filter(([row, col]) => (row + col) % 2);
  await hill.save(
    ...people,
    ...trees.map(([row, col]) => ({
      entity: 'cell',
      id: hill.at(row, col),
      set: { kind: 'tree' },
    })),
  );
  await hill.publish();
  const pages = await Promise.all(['1', '2', '3'].map((page) => hill.search('lind', page)));
  expect(new Set(pages.flatMap(({ body }) => body.results.map(({ name }) => name))).size).toBe(25);

  const html = await hill.html('lind');
  expect(Buffer.byteLength(html)).toBeLessThan(30_000);
  expect(html + (await hill.html('"><script>'))).not.toMatch(/<script|<i>|https?:/);
  expect(await hill.html('lind', '99')).toContain('page 3 of 3');
  expect(await hill.html('lind', 'last')).toContain('page 1 of 3');
});

test('searching is rate-limited, and the page says so as a page', async () => {
  const strict = await startTestServer({ RATE_LIMIT_FACTOR: '0.1' });
  try {
    const hill = await found({}, await signUp(strict.url));
    await hill.publish();
    const thirteen = Array.from({ length: 13 });
    const replies = await Promise.all(thirteen.map(() => hill.search('a')));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
    const pages = await Promise.all(thirteen.map(() => hill.html('a')));
    expect(pages.filter((html) => /<p>Too many tries/.test(html))).toHaveLength(1);
  } finally {
    await strict.close();
  }
});
