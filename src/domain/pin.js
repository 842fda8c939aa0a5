import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

const ITERATION_COUNT = 100_000;
const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;

function deriveNativeKey(pin, salt, nativePbkdf2) {
  return new Promise((resolve, reject) => {
    nativePbkdf2(pin, salt, ITERATION_COUNT, HASH_BYTE_COUNT, 'sha256', (error, key) =>
      error ? reject(error) : resolve(Uint8Array.from(key)),
    );
  });
}

function deriveJavaScriptKey(pin, salt) {
  return pbkdf2Async(sha256, pin, salt, { c: ITERATION_COUNT, dkLen: HASH_BYTE_COUNT });
}

/**
 * Returns the PBKDF2-SHA256 hash of `pin` in hex. JavaScript takes seconds for it on Hermes, so
 * the optional `nativePbkdf2`, which has the signature of Node's `crypto.pbkdf2`, runs first.
 */
export async function derivePinHash(pin, pinSalt, nativePbkdf2) {
  const salt = hexToBytes(pinSalt);
  const key = nativePbkdf2
    ? await deriveNativeKey(pin, salt, nativePbkdf2).catch(() => deriveJavaScriptKey(pin, salt))
    : await deriveJavaScriptKey(pin, salt);
  return bytesToHex(key);
}

export async function createSecurity(pin, { getRandomBytes, pbkdf2 }) {
  const pinSalt = bytesToHex(getRandomBytes(SALT_BYTE_COUNT));
  const pinHash = await derivePinHash(pin, pinSalt, pbkdf2);
  return { pinHash, pinSalt, failedAttempts: 0, lockoutUntil: null };
}
