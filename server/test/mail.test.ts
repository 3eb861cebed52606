import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { Client, signUp } from './support/client';
import { startTestServer } from './support/server';

const inbox = [];
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('bounce') ? new Error('No such mailbox') : null),
  async onData(stream, { envelope }, done) {
    inbox.push({
      to: envelope.rcptTo.map(({ address }) => address),
      raw: (await text(stream)).replaceAll('=\r\n', ''),
    });
    done();
  },
});
let server;

beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  server = await startTestServer({
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    PUBLIC_URL: 'https://records.example.org',
  });
});
afterAll(async () => {
  await server.close();
  smtp.close();
});

test('an invitation is mailed with a link that works, and a name can add no header', async () => {
  const keeper = await signUp(server.url);
  const { cemeteryId } = await keeper.found({ name: 'Hill\r\nBcc: other@example.org' });
  expect(
    await keeper.ok('/team/invite', { cemeteryId, email: 'invited@example.org' }),
  ).toMatchObject({ mail: 'sent' });
  const { to, raw } = inbox.pop();
  expect(to).toEqual(['invited@example.org']);
  expect(raw.split('\r\n\r\n')[0]).not.toMatch(/^Bcc/m);
  const [, token] = /https:\/\/records\.example\.org\/join\/([\w-]+)/.exec(raw);
  expect(await (await signUp(server.url)).ok('/invitations/accept', { token })).toMatchObject({
    id: cemeteryId,
  });
});

test('an invitation whose mail fails still gives its link', async () => {
  const logged = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  const keeper = await signUp(server.url);
  const { cemeteryId } = await keeper.found();
  expect(
    await keeper.ok('/team/invite', { cemeteryId, email: 'bounce@example.org' }),
  ).toMatchObject({ mail: 'failed', link: expect.stringContaining('/join/') });
  expect(JSON.stringify(logged.mock.calls)).not.toContain('bounce');
  logged.mockRestore();
});

test('a forgotten password is reset by mail, and an unknown address gets the same reply', async () => {
  const { email } = (await signUp(server.url)).user;
  const nobody = new Client(server.url);
  expect(await nobody.ok('/auth/forgot', { email: 'unknown@example.org' })).toEqual(
    await nobody.ok('/auth/forgot', { email }),
  );
  await vi.waitFor(() => expect(inbox).toMatchObject([{ to: [email] }]), 10_000);
  await nobody.ok('/auth/reset', {
    token: /\/reset\/([\w-]+)/.exec(inbox.pop().raw)[1],
    password: 'a new password',
  });
  expect((await nobody.post('/auth/login', { email, password: 'a new password' })).status).toBe(
    200,
  );
});
