import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';
import { advanceTime, sendTouches } from '../../../test/actions';
import { createTestServices } from '../../../test/createTestServices';
import { ServicesContext } from '../../context/ServicesContext';
import { SCENES } from '../registry';
import { SceneHost } from './SceneHost';

const SETTINGS = {
  width: 390,
  height: 844,
  group: 'calm',
  reduceMotion: false,
  highContrast: false,
};
const TEN_TOUCHES = Array.from({ length: 10 }, (_, id) => ({
  id,
  x: 30 + 35 * id,
  y: 60 + 75 * id,
}));

async function renderScene(scene, { isPaused = false, ...settings } = {}) {
  const { services } = createTestServices();
  const [onRender, onSound, onError] = [jest.fn(), jest.fn(), jest.fn()];
  const createTree = size => (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <Profiler id="scene" onRender={onRender}>
          <SceneHost
            scene={scene}
            settings={{ ...SETTINGS, ...settings, ...size }}
            isPaused={isPaused}
            onSound={onSound}
            onError={onError}
          />
        </Profiler>
      </GestureHandlerRootView>
    </ServicesContext>
  );
  render(createTree());
  await advanceTime(50);
  return { onRender, onError, resizeWindow: size => screen.rerender(createTree(size)) };
}

function getSpriteViews() {
  return screen.getAllByTestId('sprite', { includeHiddenElements: true });
}

async function dragTenFingers() {
  sendTouches('down', TEN_TOUCHES);
  await advanceTime(200);
  sendTouches(
    'move',
    TEN_TOUCHES.map(touch => ({ ...touch, y: touch.y + 80 })),
  );
  sendTouches('up', TEN_TOUCHES);
  await advanceTime(200);
}

describe.each(Object.entries(SCENES))('%s', (_screenKey, scene) => {
  test('causes no React render during play', async () => {
    const { onRender } = await renderScene(scene);
    onRender.mockClear();

    await dragTenFingers();

    expect(onRender).not.toHaveBeenCalled();
  });

  test('has the new size and no pointer after a resize under ten fingers', async () => {
    const stepState = jest.fn(scene.simulation.stepState);
    const { resizeWindow } = await renderScene({
      ...scene,
      simulation: { ...scene.simulation, stepState },
    });
    sendTouches('down', TEN_TOUCHES);

    resizeWindow({ width: 844, height: 390 });
    await advanceTime(50);

    expect(stepState.mock.lastCall[0]).toMatchObject({ width: 844, height: 390, pointers: [] });
  });

  test('plays without an error in high contrast and reduce motion', async () => {
    const { onError } = await renderScene(scene, { highContrast: true, reduceMotion: true });

    await dragTenFingers();

    expect(onError).not.toHaveBeenCalled();
  });
});

test('moves its views while running', async () => {
  await renderScene(SCENES.bubbles);
  const initialStyles = getSpriteViews().map(getAnimatedStyle);

  await advanceTime(500);

  expect(getSpriteViews().map(getAnimatedStyle)).not.toEqual(initialStyles);
});

test('moves no view while paused', async () => {
  await renderScene(SCENES.bubbles, { isPaused: true });
  const initialStyles = getSpriteViews().map(getAnimatedStyle);

  await advanceTime(500);

  expect(getSpriteViews().map(getAnimatedStyle)).toEqual(initialStyles);
});

describe('touch handling', () => {
  function createSpyScene() {
    const simulation = {
      ...SCENES.bubbles.simulation,
      handleTouchDown: jest.fn(),
      handleTouchUp: jest.fn(),
    };
    return { ...SCENES.bubbles, simulation };
  }

  test('converts a touch from points to scene units', async () => {
    const scene = createSpyScene();
    await renderScene(scene, { width: 195, height: 422 });

    sendTouches('down', [{ id: 0, x: 50, y: 100 }]);

    expect(scene.simulation.handleTouchDown).toHaveBeenCalledWith(expect.anything(), {
      id: 0,
      x: 100,
      y: 200,
    });
  });

  test('a cancel releases every pointer', async () => {
    const scene = createSpyScene();
    await renderScene(scene);
    sendTouches('down', TEN_TOUCHES);

    sendTouches('cancel', TEN_TOUCHES);

    expect(scene.simulation.handleTouchUp).toHaveBeenCalledTimes(10);
  });
});
