import { pbkdf2, randomBytes } from 'node:crypto';
import { createSecurity, derivePinHash } from './pin';

// PBKDF2-SHA256 with 100,000 iterations, computed by Python's hashlib.
const PIN = '0042';
const SALT = '00112233445566778899aabbccddeeff';
const EXPECTED_HASH = '1546dc019b1cf2fefdb794f9ad7fc752a1582d3917076d091d4deca8db626a86';

const nodeCrypto = { pbkdf2, getRandomBytes: byteCount => Uint8Array.from(randomBytes(byteCount)) };

beforeEach(() => jest.useRealTimers());

test('the native path derives the known hash', async () => {
  expect(await derivePinHash(PIN, SALT, pbkdf2)).toBe(EXPECTED_HASH);
});

test('the JavaScript path derives the known hash', async () => {
  expect(await derivePinHash(PIN, SALT)).toBe(EXPECTED_HASH);
});

test('returns the result of the native path when it succeeds', async () => {
  const fixedPbkdf2 = (...parameters) => parameters.at(-1)(null, Uint8Array.of(0xab));

  expect(await derivePinHash(PIN, SALT, fixedPbkdf2)).toBe('ab');
});

test('uses the JavaScript path when the native path throws', async () => {
  const failingPbkdf2 = () => {
    throw new Error('Native module is missing');
  };

  expect(await derivePinHash(PIN, SALT, failingPbkdf2)).toBe(EXPECTED_HASH);
});

test('leading zeros are part of the PIN', async () => {
  expect(await derivePinHash('42', SALT, pbkdf2)).not.toBe(EXPECTED_HASH);
});

test('a security record has a 16-byte salt in hex', async () => {
  const security = await createSecurity(PIN, nodeCrypto);

  expect(security.pinSalt).toMatch(/^[0-9a-f]{32}$/);
});

test('two security records for one PIN have different hashes', async () => {
  const first = await createSecurity(PIN, nodeCrypto);
  const second = await createSecurity(PIN, nodeCrypto);

  expect(first.pinHash).not.toBe(second.pinHash);
});
