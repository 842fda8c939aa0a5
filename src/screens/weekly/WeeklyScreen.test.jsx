/** @jest-environment ./test/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';
import { TEST_PIN } from '../../../dev/testPin';
import {
  advanceTime,
  enterPin,
  openPinPad,
  pressButton,
  spendTimeInBackground,
  startPlay,
} from '../../../test/actions';
import { setClock, setTimeZone } from '../../../test/clock';
import { buildSessionAt } from '../../../test/datedFactories';
import { renderApp } from '../../../test/renderApp';
import { openTab, renderTab } from '../../../test/renderTab';

function renderWeekly(sessions) {
  return renderTab('Weekly', { records: { sessions } });
}

beforeEach(() => setClock('2027-01-08T12:00'));

test('adds 1 minute for a 1-minute session that is unlocked 3 minutes after it expires', async () => {
  const { phone } = await renderApp({
    records: { sessions: [buildSessionAt('2027-01-08T09:00', 10)] },
  });
  await startPlay({ minutes: 1 });
  await spendTimeInBackground(phone, 240_000);
  await openPinPad();
  await enterPin(TEST_PIN);
  await pressButton('Back to Home');

  await openTab('Weekly');

  expect(screen.getByLabelText('11 min, Total screen time')).toBeOnTheScreen();
});

test.each([
  [45, '+50%, Last week: 30 min'],
  [20, '−33%, Last week: 30 min'],
  [30, '0%, Last week: 30 min'],
])('after 30 minutes last week, %i this week shows "%s"', async (minutes, expected) => {
  await renderWeekly([
    buildSessionAt('2027-01-03T09:00', 30),
    buildSessionAt('2027-01-04T09:00', minutes),
  ]);

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

test('shows "no data last week" after a week without sessions', async () => {
  await renderWeekly([
    buildSessionAt('2026-12-27T09:00', 5),
    buildSessionAt('2027-01-04T09:00', 5),
  ]);

  expect(screen.getByText('no data last week')).toBeOnTheScreen();
});

test('describes each day from Monday to Sunday to a screen reader', async () => {
  await renderWeekly([
    buildSessionAt('2027-01-04T09:00', 10),
    buildSessionAt('2027-01-05T09:00', 0.5),
    buildSessionAt('2027-01-08T09:00', 1),
  ]);

  expect(screen.getAllByRole('img').map(column => column.props['aria-label'])).toEqual([
    'Monday, 10 minutes',
    'Tuesday, less than a minute',
    'Wednesday, 0 minutes',
    'Thursday, 0 minutes',
    'Friday, 1 minute',
    'Saturday, still to come',
    'Sunday, still to come',
  ]);
});

test('shows "<1" for a total under a minute', async () => {
  await renderWeekly([buildSessionAt('2027-01-05T09:00', 0.75)]);

  expect(screen.getByLabelText('<1 min, Total screen time')).toBeOnTheScreen();
});

test('rounds the total once, not day by day', async () => {
  await renderWeekly([4, 5, 6].map(day => buildSessionAt(`2027-01-0${day}T09:00`, 1.25)));

  expect(screen.getByLabelText('4 min, Total screen time')).toBeOnTheScreen();
});

test('names the screen that held attention longest', async () => {
  await renderWeekly([
    buildSessionAt('2027-01-04T09:00', 23, 'ripple'),
    buildSessionAt('2027-01-05T09:00', 5, 'piano'),
  ]);

  expect(screen.getByText('Water Ripple')).toBeOnTheScreen();
});

test('the arrows stop at the current week', async () => {
  await renderWeekly([buildSessionAt('2027-01-01T09:00', 5)]);

  await pressButton('Previous week');
  await pressButton('Next week');

  expect(screen.getByRole('heading', { name: 'This week' })).toHaveTextContent(/Jan 4 – 10/);
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('the arrows stop at the first week with a session', async () => {
  await renderWeekly([buildSessionAt('2026-12-21T00:00', 5)]);

  await pressButton('Previous week');
  await pressButton('Previous week');

  expect(screen.getByText('Dec 21 – 27, 2026')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

test('starts a new week at midnight on Sunday', async () => {
  setClock('2027-01-10T23:59:59');
  await renderWeekly([buildSessionAt('2027-01-08T09:00', 5)]);

  await advanceTime(1000);

  expect(screen.getByText('Jan 11 – 17')).toBeOnTheScreen();
  expect(screen.getByText('No sessions this week.')).toBeOnTheScreen();
});

test('in New York, sessions on March 8 at 23:30 and March 9 at 00:10 are in different weeks', async () => {
  setTimeZone('America/New_York');
  setClock('2026-03-10T12:00');

  await renderWeekly([
    buildSessionAt('2026-03-08T23:30-04:00', 10),
    buildSessionAt('2026-03-09T00:10-04:00', 5),
  ]);

  expect(screen.getByLabelText('5 min, Total screen time')).toBeOnTheScreen();
  expect(screen.getByText('Last week: 10 min')).toBeOnTheScreen();
});
