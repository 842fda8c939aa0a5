import { act, screen } from '@testing-library/react-native';
import { TEST_PIN } from '../../../dev/testPin';
import {
  advanceTime,
  CORNER_TOUCH,
  enterPin,
  openPinPad,
  pressButton,
  sendTouches,
  spendTimeInBackground,
  startPlay,
} from '../../../test/actions';
import { buildSession, buildSettings } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { getPlayScreen } from '../../domain/playScreens';
import { SCENES } from '../../scenes/registry';

const SKY_TOUCH = { id: 0, x: 40, y: 380 };

async function renderPlay({ minutes = 5, screenKey, ...options } = {}) {
  const app = await renderApp(options);
  await startPlay({ minutes, screenKey });
  return app;
}

function tapScene(touch = SKY_TOUCH) {
  sendTouches('down', [touch]);
  sendTouches('up', [touch]);
  return advanceTime(200);
}

async function unlockPlay() {
  await openPinPad();
  await enterPin(TEST_PIN);
}

function throwSimulatedError() {
  throw new Error('Simulated failure');
}

beforeEach(() => jest.setSystemTime(0));

describe('lock', () => {
  test.each([
    ['play', async () => {}],
    ['the PIN pad', openPinPad],
    ['All done', phone => spendTimeInBackground(phone, 300_000)],
  ])('consumes ten back actions in %s', async (_title, enterState) => {
    const { phone, storage } = await renderPlay();
    await enterState(phone);

    const results = await act(async () => Array.from({ length: 10 }, () => phone.pressBack()));

    expect(results).not.toContain(false);
    expect(storage.readRecord('activeSession').endedAt).toBeNull();
  });

  test('mounts no control but the unlock zone', async () => {
    await renderPlay();

    expect(screen.getByRole('button', { includeHiddenElements: true })).toHaveAccessibleName(
      'Unlock',
    );
  });

  test('offers no Undo for a feed that was logged just before Start', async () => {
    await renderApp();
    await pressButton('Feed');

    await startPlay();

    expect(screen.queryByText('Undo', { includeHiddenElements: true })).toBeNull();
  });

  test('hides the system bars at the start and when focus returns', async () => {
    const { phone, services } = await renderPlay();

    await spendTimeInBackground(phone, 1000);

    expect(services.systemBars.hide).toHaveBeenCalledTimes(2);
    expect(services.systemBars.show).not.toHaveBeenCalled();
  });

  test('shows the system bars after the unlock', async () => {
    const { services } = await renderPlay();

    await unlockPlay();

    expect(services.systemBars.show).toHaveBeenCalledTimes(1);
  });

  test('runs and unlocks when the system bars cannot be hidden', async () => {
    await renderPlay({
      services: { systemBars: { hide: throwSimulatedError, show: throwSimulatedError } },
    });

    await unlockPlay();

    expect(screen.getByText('Unlocked early')).toBeOnTheScreen();
  });
});

describe('timer', () => {
  test('writes a heartbeat every 15 seconds', async () => {
    const { storage } = await renderPlay();

    await advanceTime(31_000);

    expect(storage.readRecord('activeSession').lastHeartbeat).toBe(30_000);
  });

  test.each([
    [999, 'running'],
    [1000, 'expired'],
  ])('%i ms into its last second, the session is %s', async (elapsedMs, expectedState) => {
    const { phone, storage } = await renderPlay({ minutes: 1 });
    await spendTimeInBackground(phone, 59_000);

    await advanceTime(elapsedMs);

    expect(storage.readRecord('activeSession').state).toBe(expectedState);
  });

  test('writes a heartbeat on entering the background', async () => {
    const { phone, storage } = await renderPlay();
    await advanceTime(1000);

    await act(async () => phone.setForeground(false));

    expect(storage.readRecord('activeSession').lastHeartbeat).toBe(1000);
  });

  test('shows All done on a return from the background after the timer', async () => {
    const { phone } = await renderPlay({ minutes: 5 });

    await spendTimeInBackground(phone, 420_000);

    expect(screen.getByText('All done')).toBeOnTheScreen();
  });

  test('expires when the disk is full', async () => {
    const { phone, storage } = await renderPlay({ minutes: 5 });
    storage.failWrites();

    await spendTimeInBackground(phone, 300_000);

    expect(screen.getByText('All done')).toBeOnTheScreen();
  });

  test('keeps the display awake while running', async () => {
    const { services } = await renderPlay();

    expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);
    expect(services.keepAwake.deactivate).not.toHaveBeenCalled();
  });

  test('lets the display sleep once expired', async () => {
    const { phone, services } = await renderPlay({ minutes: 5 });

    await spendTimeInBackground(phone, 300_000);

    expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  test('the PIN ends a session that was expired at launch as timer_then_unlock', async () => {
    const activeSession = buildSession({ state: 'expired', endedAt: null, endReason: null });
    const { storage } = await renderApp({ records: { activeSession } });

    await unlockPlay();

    expect(storage.readRecord('sessions')).toMatchObject([{ endReason: 'timer_then_unlock' }]);
  });
});

test('runs no frame in the background', async () => {
  const { phone } = await renderPlay();
  await act(async () => phone.setForeground(false));
  await advanceTime(200);
  const stepState = jest.spyOn(SCENES.bubbles.simulation, 'stepState');

  await advanceTime(1000);

  expect(stepState).not.toHaveBeenCalled();
});

describe('sound', () => {
  test('a touch in the corner zone reaches the scene', async () => {
    const { phone } = await renderPlay();

    await tapScene(CORNER_TOUCH);

    expect(phone.audioContext.sources).toHaveLength(1);
  });

  test('a touch during the fade to All done is silent', async () => {
    const { phone } = await renderPlay({ minutes: 5 });
    await spendTimeInBackground(phone, 300_000);

    await tapScene();

    expect(phone.audioContext.sources).toHaveLength(0);
  });

  describe.each([
    ['sound is off', { soundOn: false }],
    ['the ceiling is 0', { lastVolumeCeiling: 0 }],
  ])('when %s', (_title, settings) => {
    test.each(Object.keys(SCENES))('%s creates no audio context', async screenKey => {
      const ageGroupShown = getPlayScreen(screenKey).group;
      const records = { settings: buildSettings({ ...settings, ageGroupShown }) };
      const { services } = await renderPlay({ screenKey, records });

      await tapScene();

      expect(services.audio.createContext).not.toHaveBeenCalled();
    });
  });

  test('plays and unlocks when the audio context cannot be created', async () => {
    await renderPlay({ services: { audio: { createContext: throwSimulatedError } } });
    await tapScene();

    await unlockPlay();

    expect(screen.getByText('Unlocked early')).toBeOnTheScreen();
  });

  test('plays and unlocks when the audio context never resumes', async () => {
    const { phone } = await renderApp();
    phone.audioContext.resume = () => new Promise(() => {});
    await startPlay();
    await tapScene();

    await unlockPlay();

    expect(screen.getByText('Unlocked early')).toBeOnTheScreen();
  });
});

describe.each(['createState', 'spawnAmbient', 'handleTouchDown'])(
  "after an error in the scene's %s",
  functionName => {
    let spies;

    beforeEach(async () => {
      spies = [
        jest.spyOn(console, 'error').mockImplementation(() => {}),
        jest.spyOn(SCENES.bubbles.simulation, functionName).mockImplementation(throwSimulatedError),
      ];
      await renderPlay();
      await tapScene();
      await advanceTime(7000);
    });

    afterEach(() => spies.forEach(spy => spy.mockRestore()));

    test('the All done art replaces the scene', () => {
      expect(screen.getByTestId('allDoneArt', { includeHiddenElements: true })).toBeOnTheScreen();
    });

    test('the PIN still ends the session', async () => {
      await unlockPlay();

      expect(screen.getByText('Unlocked early')).toBeOnTheScreen();
    });
  },
);
