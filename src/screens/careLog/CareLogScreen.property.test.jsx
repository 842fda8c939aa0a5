import { fireEvent, screen, within } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { pickDateTime, pressButton } from '../../../test/actions';
import { setClock } from '../../../test/clock';
import { buildEventAt, buildNap } from '../../../test/datedFactories';
import { openTab, renderTab } from '../../../test/renderTab';

const ROW_TITLE_PATTERN = /^(Feed|Diaper|Nap|Napping)$/;
const TITLES_BY_TYPE = { feed: 'Feed', diaper: 'Diaper', nap: 'Nap' };

function launchApp(options) {
  return renderTab('Care Log', { ...options, services: { uses24HourClock: () => true } });
}

async function tapOnHome(buttonName) {
  await openTab('Home');
  await pressButton(buttonName);
  await openTab('Care Log');
}

async function pressButtonIfShown(name) {
  if (screen.queryByRole('button', { name })) {
    await pressButton(name);
  }
}

function queryRows() {
  return screen.queryAllByRole('button', { name: ROW_TITLE_PATTERN });
}

async function submitRowEditor(index, buttonName) {
  const rows = queryRows();
  if (rows.length === 0) {
    return;
  }
  fireEvent.press(rows[index % rows.length]);
  pickDateTime(/^(Fed|Changed|Fell asleep), time$/, new Date(2027, 0, 8, index));
  await pressButton(buttonName);
  await pressButtonIfShown('Close');
}

const OPERATIONS = {
  tapFeed: () => tapOnHome('Feed'),
  tapNap: () => tapOnHome(/^(Nap|End nap)$/),
  editRow: ({ index }) => submitRowEditor(index, 'Save'),
  deleteRow: ({ index }) => submitRowEditor(index, 'Delete entry'),
  pressUndo: () => pressButtonIfShown('Undo'),
  relaunchApp({ storage }) {
    screen.unmount();
    return launchApp({ storage });
  },
};

function describeRow(row) {
  const getText = pattern => within(row).getByText(pattern).props.children;
  return { title: getText(ROW_TITLE_PATTERN), times: getText(/^\d\d:\d\d/).match(/\d\d:\d\d/g) };
}

function describeEvent({ type, at, napEnd }) {
  return {
    title: type === 'nap' && napEnd === null ? 'Napping' : TITLES_BY_TYPE[type],
    times: [at, napEnd].filter(Boolean).map(instant => format(instant, 'HH:mm')),
  };
}

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  index: fc.nat(13),
  delayMs: fc.constantFrom(400, 90_000),
  isDiskFull: fc.constantFrom(false, false, false, true),
});

test('the rows match storage after any taps, edits, undos, failed writes and relaunches', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 10 });
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    setClock('2027-01-08T12:00');
    const careEvents = [buildEventAt('diaper', '2027-01-08T08:00'), buildNap('2027-01-08T11:00')];
    const { storage } = await launchApp({ records: { careEvents } });

    for (const { operation, index, delayMs, isDiskFull } of steps) {
      jest.setSystemTime(Date.now() + delayMs);
      storage.failWrites(() => isDiskFull);
      await OPERATIONS[operation]({ index, storage });

      const storedEvents = storage.readRecord('careEvents').reverse();
      expect(queryRows().map(describeRow)).toEqual(storedEvents.map(describeEvent));
    }
  });

  await fc.assert(
    property.afterEach(() => screen.unmount()),
    { seed: 1, numRuns: 5 },
  );
}, 180_000);
