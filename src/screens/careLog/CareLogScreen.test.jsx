/** @jest-environment ./test/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pickDateTime,
  pressButton,
  spendTimeInBackground,
} from '../../../test/actions';
import { setClock, setTimeZone } from '../../../test/clock';
import { buildEventAt, buildNap } from '../../../test/datedFactories';
import { buildCareEvent } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { openTab, renderTab } from '../../../test/renderTab';

function renderCareLog(careEvents, services) {
  return renderTab('Care Log', { records: { careEvents }, services });
}

function pickTime(fieldLabel, time) {
  pickDateTime(`${fieldLabel}, time`, new Date(`2027-01-08T${time}`));
}

beforeEach(() => setClock('2027-01-08T13:10'));

describe('the list', () => {
  test('shows one 20-minute row for Nap taps 20 minutes apart', async () => {
    const { phone } = await renderApp();
    await pressButton('Nap');
    await spendTimeInBackground(phone, 1_200_000);
    await pressButton('End nap');

    await openTab('Care Log');

    expect(screen.getByRole('button', { name: 'Nap' })).toHaveTextContent(/20 min1:10 – 1:30 PM/);
  });

  test('heads each day with its name and counts, newest first', async () => {
    await renderCareLog([
      buildEventAt('diaper', '2026-12-31T08:00'),
      buildNap('2027-01-06T23:30', '2027-01-07T00:20'),
      buildEventAt('feed', '2027-01-08T07:00'),
      buildEventAt('diaper', '2027-01-08T08:00'),
      buildEventAt('feed', '2027-01-08T11:00'),
    ]);

    const [, ...dayHeadings] = screen.getAllByRole('heading');

    expect(dayHeadings[0]).toHaveTextContent('Today2 feeds · 1 diaper');
    expect(dayHeadings[1]).toHaveTextContent('Wed, Jan 61 nap');
    expect(dayHeadings[2]).toHaveTextContent('Dec 31, 20261 diaper');
  });

  test('renames "Today" to "Yesterday" at midnight', async () => {
    setClock('2027-01-08T23:59:59');
    await renderCareLog([buildEventAt('feed', '2027-01-08T07:00')]);

    await advanceTime(1000);

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  test('shows the day on which an overnight nap ended', async () => {
    await renderCareLog([buildNap('2027-01-07T23:30', '2027-01-08T00:20')]);

    expect(screen.getByRole('button', { name: '50 min' })).toHaveTextContent(/Ended Jan 8/);
  });

  test("shows a night's sleep in hours and minutes", async () => {
    await renderCareLog([buildNap('2027-01-07T19:30', '2027-01-08T06:35')]);

    expect(screen.getByText('11 h 5 min')).toBeOnTheScreen();
  });

  test("follows the phone's 24-hour setting", async () => {
    await renderCareLog([buildNap('2027-01-08T09:15', '2027-01-08T13:05')], {
      uses24HourClock: () => true,
    });

    expect(screen.getByText('09:15 – 13:05')).toBeOnTheScreen();
  });

  test.each([
    ['2026-10-25', '180 min'],
    ['2026-03-29', '60 min'],
  ])('in Berlin, a nap from 01:30 to 03:30 on %s lasts %s', async (date, expected) => {
    setTimeZone('Europe/Berlin');

    await renderCareLog([buildNap(`${date}T01:30`, `${date}T03:30`)]);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('"End nap" closes the open nap', async () => {
    await renderCareLog([buildNap('2027-01-08T12:45')]);

    await pressButton('End nap');

    expect(screen.getByText('12:45 – 1:10 PM')).toBeOnTheScreen();
  });

  test('"End nap" leaves the nap open after a failed write', async () => {
    const { storage } = await renderCareLog([buildNap('2027-01-08T12:45')]);
    storage.failWrites();

    await pressButton('End nap');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByText('Napping')).toBeOnTheScreen();
  });

  test('opens with at most 10 rows of 200,000 events mounted', async () => {
    const careEvents = Array.from({ length: 200_000 }, (_, index) =>
      buildCareEvent({ at: index * 480_000 }),
    );

    await renderCareLog(careEvents);

    expect(screen.getAllByText('Feed').length).toBeLessThanOrEqual(10);
  });
});

describe('the edit sheet', () => {
  async function openNapEditor() {
    const app = await renderCareLog([buildNap('2027-01-08T09:15', '2027-01-08T10:05')]);
    await pressButton('Nap');
    return app;
  }

  test("keeps an overnight nap's end on its own day", async () => {
    await renderCareLog([buildNap('2027-01-07T23:30', '2027-01-08T00:20')]);
    await pressButton('Nap');

    pickTime('Woke up', '00:40');
    await pressButton('Save');

    expect(screen.getByText('70 min')).toBeOnTheScreen();
  });

  test('moves an entry to the picked day', async () => {
    await renderCareLog([buildEventAt('diaper', '2027-01-08T08:00')]);
    await pressButton('Diaper');

    pickDateTime('Changed, date', new Date('2027-01-07T00:00'));
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  test('leaves an edited open nap for the next Nap tap to close', async () => {
    const { phone } = await renderCareLog([buildNap('2027-01-08T13:10')]);
    await pressButton('Napping');
    pickTime('Fell asleep', '13:00');
    await pressButton('Save');

    await spendTimeInBackground(phone, 1_800_000);
    await openTab('Home');
    await pressButton('End nap');
    await openTab('Care Log');

    expect(screen.getByRole('button', { name: 'Nap' })).toHaveTextContent(/40 min/);
  });

  test('closes an open nap at an added wake-up time', async () => {
    await renderCareLog([buildNap('2027-01-08T09:15')]);
    await pressButton('Napping');

    await pressButton('Add wake-up time');
    pickTime('Woke up', '10:00');
    await pressButton('Save');

    expect(screen.getByText('9:15 – 10:00 AM')).toBeOnTheScreen();
  });

  test('in Chicago, Save leaves an instant in the repeated hour unchanged', async () => {
    setTimeZone('America/Chicago');
    const { storage } = await renderCareLog([buildEventAt('feed', '2026-11-01T07:10Z')]);
    await pressButton('1:10 AM');

    await pressButton('Save');

    const [{ at }] = storage.readRecord('careEvents');
    expect(new Date(at).toISOString()).toBe('2026-11-01T07:10:00.000Z');
  });

  test("leaves a nap's start unchanged to the millisecond when its end changes", async () => {
    setTimeZone('America/Chicago');
    const { storage } = await renderCareLog([
      buildNap('2026-11-01T07:10:30.500Z', '2026-11-01T08:00Z'),
    ]);
    await pressButton('Nap');

    pickTime('Woke up', '02:30');
    await pressButton('Save');

    const [{ at, napEnd }] = storage.readRecord('careEvents');
    expect(new Date(at).toISOString()).toBe('2026-11-01T07:10:30.500Z');
    expect(new Date(napEnd).toISOString()).toBe('2026-11-01T08:30:00.000Z');
  });

  test.each([
    ['Fell asleep', '13:11', "This time can't be in the future"],
    ['Woke up', '13:11', "This time can't be in the future"],
    ['Woke up', '09:14', "A nap can't end before it starts"],
  ])('refuses "%s" at %s with "%s"', async (fieldLabel, time, expected) => {
    await openNapEditor();

    pickTime(fieldLabel, time);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('"Delete entry" removes the row', async () => {
    await openNapEditor();

    await pressButton('Delete entry');

    expect(screen.getByText('No entries yet.')).toBeOnTheScreen();
  });

  test.each(['Save', 'Delete entry'])('Undo after "%s" restores the entry', async buttonName => {
    await openNapEditor();
    pickTime('Woke up', '10:30');
    await pressButton(buttonName);

    await pressButton('Undo');

    expect(screen.getByText('9:15 – 10:05 AM')).toBeOnTheScreen();
  });

  test.each(['Save', 'Delete entry'])(
    'keeps the input if "%s" fails to write',
    async buttonName => {
      const { storage } = await openNapEditor();
      storage.failWrites();
      pickTime('Woke up', '10:30');

      await pressButton(buttonName);

      expect(screen.getByText('Could not save')).toBeOnTheScreen();
      expect(screen.getByText('10:30 AM')).toBeOnTheScreen();
    },
  );
});
