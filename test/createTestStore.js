import { createStore } from '../src/store/createStore';
import { createTestServices } from './createTestServices';
import { buildRecords } from './factories';
import { createMemoryStorage } from './memoryStorage';

/** Returns the real store after First run. Pass an earlier store's `storage` to relaunch. */
export function createTestStore({
  records,
  storage = createMemoryStorage(buildRecords(records)),
} = {}) {
  return { store: createStore(createTestServices(storage).services), storage };
}
