export const TEST_PIN = '2468';

export const TEST_SECURITY = {
  pinHash: '6b27f7b5c0d56a1e644595b276cc3a6c9fffe1a44078e5a048e683b47fc1e4b8',
  pinSalt: '000102030405060708090a0b0c0d0e0f',
  failedAttempts: 0,
  lockoutUntil: null,
};
