import { pbkdf2, randomBytes } from 'react-native-quick-crypto';

export const crypto = {
  pbkdf2,
  getRandomBytes: byteCount => Uint8Array.from(randomBytes(byteCount)),
};
