import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressRole, typeText } from '../../../test/actions';
import { buildSettings } from '../../../test/factories';
import { openTab, renderTab } from '../../../test/renderTab';

async function openSetup() {
  await openTab('Home');
  await pressButton('Bubbles');
}

async function chooseDefaultCeiling(percent) {
  await pressButton('Default volume ceiling');
  fireEvent(screen.getByLabelText('Volume ceiling'), 'valueChange', percent);
}

async function typeDefaultTimer(text) {
  await pressButton('Default timer');
  await pressRole('radio', 'Custom');
  typeText('Minutes', text);
}

describe('the switches', () => {
  test.each([
    ['Reduce motion', { reduceMotion: true }],
    ['High contrast', { highContrast: true }],
    ['Sound', { soundOn: false }],
  ])('"%s" stores %j', async (name, expected) => {
    const { storage } = await renderTab('Settings');

    await pressRole('switch', name);

    expect(storage.readRecord('settings')).toMatchObject(expected);
  });

  test('high contrast makes text white and larger at once', async () => {
    await renderTab('Settings');

    await pressRole('switch', 'High contrast');

    expect(screen.getByText('Sound')).toHaveStyle({ color: '#FFFFFF', fontSize: 19.2 });
  });

  test('a switch stays unchanged after a failed write', async () => {
    const { storage } = await renderTab('Settings');
    storage.failWrites();

    await pressRole('switch', 'Sound');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Sound' })).toBeChecked();
  });
});

describe('the default volume ceiling', () => {
  test("replaces Setup's remembered ceiling", async () => {
    await renderTab('Settings', {
      records: { settings: buildSettings({ lastVolumeCeiling: 0.9 }) },
    });
    await chooseDefaultCeiling(25);
    await pressButton('Save');

    await openSetup();

    expect(screen.getByText('25%')).toBeOnTheScreen();
  });

  test('keeps the input after a failed write', async () => {
    const { storage } = await renderTab('Settings');
    await chooseDefaultCeiling(25);
    storage.failWrites();

    await pressButton('Save');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByText('25%')).toBeOnTheScreen();
  });
});

describe('the default timer', () => {
  test('is the timer that Setup opens on', async () => {
    await renderTab('Settings');
    await typeDefaultTimer('7');
    await pressButton('Save');

    await openSetup();

    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('7');
  });

  test('refuses 61 minutes', async () => {
    await renderTab('Settings');

    await typeDefaultTimer('61');

    expect(screen.getByText('Choose 1 to 60 minutes')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('keeps the input after a failed write', async () => {
    const { storage } = await renderTab('Settings');
    await typeDefaultTimer('7');
    storage.failWrites();

    await pressButton('Save');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('7');
  });
});

test("shows the app's version", async () => {
  await renderTab('Settings');

  expect(screen.getByText(/^Hushpop \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});
