import { expect, test } from 'vitest';
import { appLinkOf, readInvitationLink } from '../src/text/invitationLink';

const link = { token: '-Ab_9z-', serverAddress: 'http://192.168.1.20:3000' };

test.each([
  'http://192.168.1.20:3000/join/-Ab_9z-',
  'Open this link to accept.\n\n<http://192.168.1.20:3000/join/-Ab_9z->. See you!',
  appLinkOf(link),
  'cemeteryrecords://join/-Ab_9z-?server=http://192.168.1.20:3000.',
])('%j is read', (pasted) => {
  expect(readInvitationLink(pasted)).toEqual(link);
});

test.each([
  '',
  'https://records.example.org/join/',
  'https://records.example.org/reset/abc',
  'cemeteryrecords://join/abc',
  'cemeteryrecords://join/abc?server=http%3',
])('%j is no invitation', (pasted) => {
  expect(readInvitationLink(pasted)).toBeNull();
});
