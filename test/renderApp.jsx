import { act, render } from '@testing-library/react-native';
import { App } from '../src/App';
import { createTestServices } from './createTestServices';
import { buildRecords } from './factories';
import { createMemoryStorage } from './memoryStorage';

// Rendering and querying vector art takes about half of a screen test's time, and none asserts on it.
// index.test.jsx, SceneArt.test.jsx and the end-to-end tests render it.
jest.mock('react-native-svg', () => {
  const EmptySvg = () => null;
  return {
    ...jest.requireActual('react-native-svg'),
    __esModule: true,
    default: EmptySvg,
    Svg: EmptySvg,
  };
});

const FRAME_INTERVAL_MS = 100;

// Screen tests skip whole seconds of play, and each frame of a scene costs milliseconds in Jest.
function lowerFrameRate() {
  global.requestAnimationFrame = callback =>
    setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);
  global.cancelAnimationFrame = timeoutId => clearTimeout(timeoutId);
}

/**
 * Launches the whole app, by default after First run and with `records` stored. Pass an earlier
 * launch's `storage` to relaunch, and `services` to replace some of the test services.
 */
export async function renderApp({
  records,
  storage = createMemoryStorage(buildRecords(records)),
  services: serviceOverrides,
} = {}) {
  const { services, phone } = createTestServices(storage);
  Object.assign(services, serviceOverrides);
  lowerFrameRate();
  render(<App services={services} />);
  await act(async () => {});
  return { storage, services, phone };
}
