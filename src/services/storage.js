import { createMMKV } from 'react-native-mmkv';

const FILLER_LENGTH = 64 * 1024;

export function openStorage() {
  // By default, one corrupt byte discards every key.
  const mmkv = createMMKV({ id: 'hushpop', recoveryStrategy: 'recover-on-error' });
  return {
    getString: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    clear() {
      // clearAll() leaves old bytes at the start of the file. The filler overwrites them.
      mmkv.clearAll();
      mmkv.set('filler', '0'.repeat(FILLER_LENGTH));
      mmkv.clearAll();
    },
  };
}
