import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, spendTimeInBackground } from '../../../test/actions';
import { setClock } from '../../../test/clock';
import { buildEventAt, buildNap } from '../../../test/datedFactories';
import { buildChildProfile, buildSettings } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { openTab } from '../../../test/renderTab';

function renderHomeFor(childFields, settings) {
  return renderApp({
    records: { childProfile: buildChildProfile(childFields), settings: buildSettings(settings) },
  });
}

beforeEach(() => setClock('2027-01-08T12:00'));

describe('the header', () => {
  test('says "Your little one" without a name', async () => {
    await renderHomeFor({ name: null });

    expect(screen.getByRole('heading', { name: 'Your little one' })).toBeOnTheScreen();
  });

  test('shows a name with markup and template syntax as typed', async () => {
    await renderHomeFor({ name: 'Zoë <b>{{x}} $t(a) 👶' });

    expect(screen.getByText('Zoë <b>{{x}} $t(a) 👶')).toBeOnTheScreen();
  });

  test('updates the age at midnight', async () => {
    setClock('2027-01-08T23:59:59');
    await renderHomeFor({ birthday: '2026-04-09' });
    expect(screen.getByText('8 months')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText('9 months')).toBeOnTheScreen();
  });
});

describe('the age group', () => {
  test.each([
    ['Calm', '2026-01-09', 'playful'],
    ['Playful', '2026-01-08', 'calm'],
  ])(
    'opens on %s for a birthday of %s, though %s was shown last',
    async (name, birthday, ageGroupShown) => {
      await renderHomeFor({ birthday }, { ageGroupShown });

      expect(screen.getByRole('tab', { name })).toBeSelected();
    },
  );

  test('can be switched away from the suggestion', async () => {
    await renderHomeFor({ birthday: '2026-04-09' });

    await openTab('Playful');

    expect(screen.getByRole('button', { name: 'Piano' })).toBeOnTheScreen();
    expect(screen.queryByText('Bubbles')).toBeNull();
  });

  test('opens on the last one shown without a birthday', async () => {
    const { storage } = await renderApp();
    await openTab('Playful');

    screen.unmount();
    await renderApp({ storage });

    expect(screen.getByRole('tab', { name: 'Playful' })).toBeSelected();
  });

  test('stays unchanged after a failed write', async () => {
    const { storage } = await renderApp();
    storage.failWrites();

    await openTab('Playful');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Calm' })).toBeSelected();
  });
});

describe('the quick bar', () => {
  test('two Feed taps within 3 seconds store one event and offer Undo', async () => {
    const { storage } = await renderApp();

    await pressButton('Feed');
    await advanceTime(2900);
    await pressButton('Feed');

    expect(storage.readRecord('careEvents')).toHaveLength(1);
    expect(screen.getByText('Feed already logged')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('Undo after a repeated tap removes the event', async () => {
    const { storage } = await renderApp();
    await pressButton('Diaper');
    await pressButton('Diaper');

    await pressButton('Undo');

    expect(storage.readRecord('careEvents')).toEqual([]);
  });

  test('offers Undo for 5 seconds', async () => {
    await renderApp();
    await pressButton('Feed');

    await advanceTime(4999);
    expect(screen.getByText('Undo')).toBeOnTheScreen();
    await advanceTime(1);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('keeps the time since the last event current', async () => {
    setClock('2027-01-08T12:00:59');
    await renderApp({ records: { careEvents: [buildEventAt('feed', '2027-01-08T09:51')] } });

    await advanceTime(1000);

    expect(screen.getByText('2h 10m ago')).toBeOnTheScreen();
  });

  test('gives a screen reader "min" in place of "m"', async () => {
    setClock('2027-01-08T12:00');

    await renderApp({ records: { careEvents: [buildEventAt('feed', '2027-01-08T09:50')] } });

    expect(screen.getByLabelText('Feed 2 h 10 min ago')).toBeOnTheScreen();
  });

  test("shows an open nap's length after a return from the background", async () => {
    const { phone } = await renderApp();
    await pressButton('Nap');

    await spendTimeInBackground(phone, 1_200_000);

    expect(screen.getByRole('button', { name: 'End nap' })).toHaveTextContent(/Asleep 20 min/);
  });

  test('Undo reopens a nap that a tap ended', async () => {
    await renderApp({ records: { careEvents: [buildNap('2027-01-08T11:30')] } });
    await pressButton('End nap');

    await pressButton('Undo');

    expect(screen.getByText('Asleep 30 min')).toBeOnTheScreen();
  });

  test('logs nothing after a failed write', async () => {
    const { storage } = await renderApp();
    storage.failWrites();

    await pressButton('Feed');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getAllByText('Tap to log')).toHaveLength(3);
  });

  test('an Undo whose write failed can be retried', async () => {
    const { storage } = await renderApp();
    await pressButton('Feed');
    storage.failWrites();
    await pressButton('Undo');
    storage.allowWrites();

    await pressButton('Undo');

    expect(storage.readRecord('careEvents')).toEqual([]);
  });
});
