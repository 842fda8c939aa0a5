import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressRole, typeText } from '../../../test/actions';
import { buildSettings } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

async function renderSetup(settings) {
  const app = await renderApp({ records: { settings: buildSettings(settings) } });
  await pressButton('Bubbles');
  return app;
}

async function dragSlider(percent) {
  const slider = screen.getByLabelText('Volume ceiling');
  fireEvent(slider, 'RNCSliderValueChange', { nativeEvent: { value: percent } });
  fireEvent(slider, 'RNCSliderSlidingComplete', { nativeEvent: { value: percent } });
  await act(async () => {});
}

test('starts with 10 minutes and a ceiling of 40% by default', async () => {
  const { storage } = await renderSetup();

  await pressButton('Start');

  expect(storage.readRecord('activeSession')).toMatchObject({
    screenKey: 'bubbles',
    plannedMin: 10,
    volumeCeiling: 0.4,
    state: 'running',
  });
});

test('starts with the chosen preset', async () => {
  const { storage } = await renderSetup();

  await pressRole('radio', '15 min');
  await pressButton('Start');

  expect(storage.readRecord('activeSession').plannedMin).toBe(15);
});

test('opens on Custom when the default timer is not a preset', async () => {
  await renderSetup({ defaultTimerMin: 7 });

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('7');
});

test('the plus button adds a minute to the custom timer', async () => {
  await renderSetup({ defaultTimerMin: 7 });

  await pressButton('One minute more');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('8');
});

test.each(['', '0', '61'])('rejects the custom timer "%s"', async text => {
  await renderSetup();
  await pressRole('radio', 'Custom');

  typeText('Minutes', text);

  expect(screen.getByRole('alert')).toHaveTextContent('Choose 1 to 60 minutes');
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('the slider opens on the last ceiling, not the default', async () => {
  await renderSetup({ defaultVolumeCeiling: 0.4, lastVolumeCeiling: 0.25 });

  expect(screen.getByText('25%')).toBeOnTheScreen();
});

test('Start saves the ceiling as the last one', async () => {
  const { storage } = await renderSetup();
  await dragSlider(70);

  await pressButton('Start');

  expect(storage.readRecord('settings').lastVolumeCeiling).toBe(0.7);
});

test('releasing the slider plays one note under that ceiling', async () => {
  const { phone } = await renderSetup();

  await dragSlider(25);

  const curves = phone.audioContext.sources.map(source => [...source.output.output.curve]);
  expect(curves).toEqual([[-0.25, 0.25]]);
});

test('releasing the slider creates no audio context when sound is off', async () => {
  const { services } = await renderSetup({ soundOn: false });

  await dragSlider(25);

  expect(services.audio.createContext).not.toHaveBeenCalled();
});

test('says that sound is off', async () => {
  await renderSetup({ soundOn: false });

  expect(screen.getByText('Sound is off in Settings, so play is silent.')).toBeOnTheScreen();
});

test('says that Sensory Drift has no sound', async () => {
  await renderApp();

  await pressButton('Sensory Drift');

  expect(screen.getByText('This screen has no sound.')).toBeOnTheScreen();
});

test("opens without Home's toast", async () => {
  await renderApp();
  await pressButton('Feed');

  await pressButton('Bubbles');

  expect(screen.queryByText('Feed logged')).toBeNull();
});

test.each(['settings', 'activeSession'])(
  'shows "Could not save" and keeps the timer when the write of %s fails',
  async failingKey => {
    const { storage } = await renderSetup();
    await pressRole('radio', '20 min');
    storage.failWrites(key => key === failingKey);

    await pressButton('Start');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '20 min' })).toBeChecked();
  },
);
