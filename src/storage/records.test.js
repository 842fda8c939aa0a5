import { buildMilestone } from '../../test/factories';
import { createMemoryStorage } from '../../test/memoryStorage';
import { readRecords } from './records';

function createStorageWithCorruptEvents(json = '[{"id":') {
  const storage = createMemoryStorage({ milestones: [buildMilestone({ title: 'First tooth' })] });
  storage.set('careEvents', json);
  return storage;
}

test('reading a fresh install writes nothing', () => {
  const storage = createMemoryStorage();

  readRecords(storage);

  expect(storage.getKeys()).toEqual([]);
});

test.each(['[{"id":', '', 'null', '42', '{}'])("keeps the value '%s' under <key>.corrupt", json => {
  const storage = createStorageWithCorruptEvents(json);

  readRecords(storage);

  expect(storage.getString('careEvents.corrupt')).toBe(json);
});

test('loads the other collections beside a corrupt one', () => {
  const { records } = readRecords(createStorageWithCorruptEvents());

  expect(records).toMatchObject({ careEvents: [], milestones: [{ title: 'First tooth' }] });
});

test('leaves a corrupt value under its key when its copy cannot be written', () => {
  const storage = createStorageWithCorruptEvents();
  storage.failWrites(key => key === 'careEvents.corrupt');

  readRecords(storage);

  expect(storage.getString('careEvents')).toBe('[{"id":');
});
