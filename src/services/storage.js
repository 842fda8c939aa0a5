import { createMMKV } from 'react-native-mmkv';

const FILLER_LENGTH = 64 * 1024;

// clearAll() truncates the file to one memory page, and leaves the old bytes in that page.
function overwriteFirstPage(mmkv) {
  try {
    mmkv.set('filler', '0'.repeat(FILLER_LENGTH));
    mmkv.clearAll();
  } catch {
    // The disk is full. Every key is already deleted, so the erase must not report a failure.
  }
}

export function openStorage() {
  // By default, one corrupt byte discards every key.
  const mmkv = createMMKV({ id: 'hushpop', recoveryStrategy: 'recover-on-error' });
  return {
    getString: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    clear() {
      mmkv.clearAll();
      overwriteFirstPage(mmkv);
    },
  };
}
