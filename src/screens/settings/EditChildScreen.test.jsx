/** @jest-environment ./test/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';
import { pickDateTime, pressButton, typeText } from '../../../test/actions';
import { setClock, setTimeZone } from '../../../test/clock';
import { buildChildProfile } from '../../../test/factories';
import { openTab, renderTab } from '../../../test/renderTab';

const NAME_LABEL = "Child's name (optional)";
const BIRTHDAY_LABEL = 'Birthday (optional)';

async function openEditChild() {
  const childProfile = buildChildProfile({ birthday: '2026-04-02' });
  const app = await renderTab('Settings', { records: { childProfile } });
  await pressButton('Edit child');
  return app;
}

beforeEach(() => setClock('2027-01-08T12:00Z'));

test('a new name shows on Home', async () => {
  await openEditChild();

  typeText(NAME_LABEL, ' Noor ');
  await pressButton('Save');
  await openTab('Home');

  expect(screen.getByRole('heading', { name: 'Noor' })).toBeOnTheScreen();
});

test('the name and the birthday can be cleared', async () => {
  const { storage } = await openEditChild();

  typeText(NAME_LABEL, '');
  await pressButton('Clear birthday');
  await pressButton('Save');

  expect(storage.readRecord('childProfile')).toMatchObject({ name: null, birthday: null });
});

test("a new birthday replaces the parent's choice of age group with the suggestion", async () => {
  await renderTab('Playful');
  await openTab('Settings');
  await pressButton('Edit child');

  pickDateTime(BIRTHDAY_LABEL, new Date('2026-06-01T12:00'));
  await pressButton('Save');
  await openTab('Home');

  expect(screen.getByRole('tab', { name: 'Calm' })).toBeSelected();
});

test('keeps the input after a failed write', async () => {
  const { storage } = await openEditChild();
  typeText(NAME_LABEL, 'Noor');
  storage.failWrites();

  await pressButton('Save');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Noor');
});

describe('in New York', () => {
  beforeEach(() => setTimeZone('America/New_York'));

  test('a saved birthday of 2026-03-15 shows as March 15', async () => {
    await openEditChild();
    pickDateTime(BIRTHDAY_LABEL, new Date('2026-03-15T22:00-04:00'));
    await pressButton('Save');

    await pressButton('Edit child');

    expect(screen.getByText('March 15, 2026')).toBeOnTheScreen();
  });

  test('a birthday tomorrow is refused, though that day has begun in UTC', async () => {
    setClock('2027-01-08T22:00-05:00');
    await openEditChild();

    pickDateTime(BIRTHDAY_LABEL, new Date('2027-01-09T00:00-05:00'));

    expect(screen.getByText("The birthday can't be in the future")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
