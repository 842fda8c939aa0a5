import { DEFAULT_SETTINGS } from '../domain/settings';

export const SCHEMA_VERSION = 1;

/** Every storage key, with its value on a fresh install. */
export const DEFAULT_RECORDS = {
  schemaVersion: SCHEMA_VERSION,
  childProfile: null,
  security: null,
  settings: DEFAULT_SETTINGS,
  activeSession: null,
  sessions: [],
  careEvents: [],
  milestones: [],
};

function attemptWrite(write) {
  try {
    write();
    return true;
  } catch {
    return false;
  }
}

/** Writes `value` as JSON under `key`, and returns whether the write succeeded. */
export function writeRecord(storage, key, value) {
  return attemptWrite(() => storage.set(key, JSON.stringify(value)));
}

/** Deletes every key, and returns whether that succeeded. */
export function eraseRecords(storage) {
  return attemptWrite(() => storage.clear());
}

function hasTypeOfDefault(value, defaultValue) {
  if (value === null) {
    return defaultValue === null;
  }
  return (
    typeof value === typeof defaultValue && Array.isArray(value) === Array.isArray(defaultValue)
  );
}

function parseRecord(key, json) {
  const value = JSON.parse(json);
  if (!hasTypeOfDefault(value, DEFAULT_RECORDS[key])) {
    throw new TypeError(`The value under key "${key}" has an unexpected type`);
  }
  return value;
}

function moveCorruptValue(storage, key, json) {
  if (attemptWrite(() => storage.set(`${key}.corrupt`, json))) {
    writeRecord(storage, key, DEFAULT_RECORDS[key]);
  }
}

/** Reads every record. A value that doesn't parse moves to `<key>.corrupt` and loads as its default. */
export function readRecords(storage) {
  const records = { ...DEFAULT_RECORDS };
  const corruptKeys = [];
  for (const key of Object.keys(DEFAULT_RECORDS)) {
    const json = storage.getString(key);
    if (json === undefined) {
      continue;
    }
    try {
      records[key] = parseRecord(key, json);
    } catch {
      moveCorruptValue(storage, key, json);
      corruptKeys.push(key);
    }
  }
  return { records, corruptKeys };
}
