import { writeRecord } from '../src/storage/records';
import { createSampleRecords } from './sampleData';

// A phone gives the back button to an open sheet, then to the app, then to the navigator.
function pressBack(backHandler) {
  if (document.querySelector('[aria-modal]')) {
    document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
  } else if (!backHandler.pressBack()) {
    const backButtons = [...document.querySelectorAll('[aria-label="Back"]')];
    backButtons.find(button => button.checkVisibility())?.click();
  }
}

function replaceRecords(storage, records) {
  storage.setWriteFailure(false);
  storage.clear();
  Object.entries(records).forEach(([key, value]) => writeRecord(storage, key, value));
  location.reload();
}

/** Runs the `{ command, value }` messages that the page's controls post. */
export function listenForCommands(services) {
  const storage = services.openStorage();
  const commands = {
    pressBack: () => pressBack(services.backHandler),
    loadSampleData: () => replaceRecords(storage, createSampleRecords({ now: Date.now() })),
    resetData: () => replaceRecords(storage, {}),
    setWriteFailure: storage.setWriteFailure,
  };
  window.addEventListener('message', ({ data, source }) => {
    if (source === window.parent) {
      commands[data?.command]?.(data.value);
    }
  });
}
