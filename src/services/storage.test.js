import { createMMKV } from 'react-native-mmkv';
import { openStorage } from './storage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

function openStorageWithValues(values, mmkvOverrides) {
  createMMKV.mockReturnValue({
    set: (key, value) => values.set(key, value),
    clearAll: () => values.clear(),
    ...mmkvOverrides,
  });
  return openStorage();
}

test('clear leaves neither a record nor the filler', () => {
  const values = new Map([['childProfile', '{"name":"Mila"}']]);

  openStorageWithValues(values).clear();

  expect([...values.keys()]).toEqual([]);
});

test('clear succeeds when the disk has no space for the filler', () => {
  const values = new Map([['childProfile', '{"name":"Mila"}']]);
  const storage = openStorageWithValues(values, {
    set(key) {
      throw new Error(`Simulated write failure for key "${key}"`);
    },
  });

  storage.clear();

  expect([...values.keys()]).toEqual([]);
});
