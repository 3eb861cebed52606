import { randomUUID } from 'expo-crypto';

// Hermes has no `crypto`, which core makes its ids with.
globalThis.crypto ??= {} as Crypto;
globalThis.crypto.randomUUID ??= randomUUID as Crypto['randomUUID'];
