import { screen } from '@testing-library/react-native';
import { confirmSheet, pickDateTime, pressButton, typeText } from '../../../test/actions';
import { setClock } from '../../../test/clock';
import { buildChildProfile, buildMilestone } from '../../../test/factories';
import { openTab, renderTab } from '../../../test/renderTab';

async function renderMilestones(milestones) {
  const childProfile = buildChildProfile({ birthday: '2026-04-02' });
  const app = await renderTab('Care Log', { records: { childProfile, milestones } });
  await openTab('Milestones');
  return app;
}

async function openNewEditor() {
  const app = await renderMilestones([]);
  await pressButton('Add milestone');
  return app;
}

async function openFirstToothEditor() {
  const app = await renderMilestones([buildMilestone({ id: 'tooth', title: 'First tooth' })]);
  await pressButton('First tooth');
  return app;
}

beforeEach(() => setClock('2027-01-08T12:00'));

test("lists milestones newest first, with the child's age from the birthday on", async () => {
  const dates = ['2026-11-19', '2026-01-20', '2027-01-06'];

  await renderMilestones(dates.map(date => buildMilestone({ date })));

  expect(screen.getAllByText(/, 202\d/).map(text => text.props.children)).toEqual([
    'Jan 6, 2027 · 9 months',
    'Nov 19, 2026 · 7 months',
    'Jan 20, 2026',
  ]);
});

test("stores a new milestone with trimmed text and today's date", async () => {
  const { storage } = await openNewEditor();

  typeText('Title', '  Waved  ');
  typeText('Note (optional)', ' \n');
  await pressButton('Save');

  expect(storage.readRecord('milestones')).toMatchObject([
    { title: 'Waved', date: '2027-01-08', note: null },
  ]);
});

test('an edit replaces the milestone in the list', async () => {
  await openFirstToothEditor();

  typeText('Title', 'Two teeth');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Two teeth' })).toBeOnTheScreen();
  expect(screen.queryByText('First tooth')).toBeNull();
});

test('asks for a title once Save is pressed without one', async () => {
  await openNewEditor();
  typeText('Title', '   ');
  expect(screen.queryByText('Enter a title')).toBeNull();

  await pressButton('Save');

  expect(screen.getByText('Enter a title')).toBeOnTheScreen();
});

test('accepts 80 and 500 code points', async () => {
  await openNewEditor();

  typeText('Title', '👶'.repeat(80));
  typeText('Note (optional)', '👶'.repeat(500));

  expect(screen.getByText('500/500')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test.each([
  ['Use 80 characters or fewer', () => typeText('Title', 'a'.repeat(81))],
  ['Use 500 characters or fewer', () => typeText('Note (optional)', 'a'.repeat(501))],
  ["The date can't be in the future", () => pickDateTime('Date', new Date(2027, 0, 9))],
])('disables Save with "%s"', async (expected, enterInvalidInput) => {
  await openFirstToothEditor();

  enterInvalidInput();

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('deletes a milestone after confirmation', async () => {
  await openFirstToothEditor();

  await pressButton('Delete milestone');
  await confirmSheet('Delete');

  expect(screen.getByText('No milestones yet.')).toBeOnTheScreen();
});

test('keeps a milestone whose deletion is cancelled', async () => {
  const { storage } = await openFirstToothEditor();

  await pressButton('Delete milestone');
  await pressButton('Cancel');

  expect(storage.readRecord('milestones')).toMatchObject([{ id: 'tooth' }]);
});

test('leaving without edits asks nothing', async () => {
  await openFirstToothEditor();

  await pressButton('Back');

  expect(screen.getByText('Add milestone')).toBeOnTheScreen();
});

test('"Keep editing" keeps the edits after an attempt to leave', async () => {
  await openFirstToothEditor();
  typeText('Title', 'Two teeth');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Two teeth');
});

test('"Discard" leaves without saving', async () => {
  await openFirstToothEditor();
  typeText('Title', 'Two teeth');

  await pressButton('Back');
  await confirmSheet('Discard');

  expect(screen.getByRole('button', { name: 'First tooth' })).toBeOnTheScreen();
});

test('keeps the input if Save fails to write', async () => {
  const { storage } = await openNewEditor();
  typeText('Title', 'Waved');
  storage.failWrites();

  await pressButton('Save');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Waved');
});

test('stays open if Delete fails to write', async () => {
  const { storage } = await openFirstToothEditor();
  storage.failWrites();

  await pressButton('Delete milestone');
  await confirmSheet('Delete');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('First tooth');
});
