import { createSceneDriver, FRAME_MS, sendRandomTouch } from '../../../test/sceneDriver';
import { getDistance } from '../engine/math.worklet';
import { simulation as fingerpaint } from '../fingerpaint/simulation.worklet';
import { simulation as glow } from '../glow/simulation.worklet';
import { PATH_UNITS_PER_UNIT } from './segments.worklet';
import { TILE_SIZE } from './tiles.worklet';

const SIMULATIONS = {
  glow,
  fingerpaint: { ...fingerpaint, populateState: null, spawnAmbient: null },
};

/** Returns the quadratic curves in the path of `tile`, in scene units. */
function parseCurves(tile) {
  const curves = [];
  let pen;
  const getScenePoint = (deltaX, deltaY) => ({
    x: (pen.x + deltaX) / PATH_UNITS_PER_UNIT,
    y: (pen.y + deltaY) / PATH_UNITS_PER_UNIT,
  });
  for (const [, letter, values] of tile.detail.path.matchAll(/([Mq])([^Mq]+)/g)) {
    const [x, y, endX, endY] = values.split(' ').map(Number);
    if (letter === 'M') {
      pen = { x: x + tile.x * PATH_UNITS_PER_UNIT, y: y + tile.y * PATH_UNITS_PER_UNIT };
    } else {
      curves.push({
        start: getScenePoint(0, 0),
        control: getScenePoint(x, y),
        end: getScenePoint(endX, endY),
      });
      pen = { x: pen.x + endX, y: pen.y + endY };
    }
  }
  return curves;
}

function getDrawnCurves(driver) {
  return driver.getActiveSprites('tiles').flatMap(parseCurves);
}

function getTailX(driver) {
  return Math.min(...getDrawnCurves(driver).map(curve => curve.start.x));
}

function formatCell({ x, y }) {
  return `${Math.floor(x / TILE_SIZE)},${Math.floor(y / TILE_SIZE)}`;
}

/** Returns the drawn curves whose ends cover an on-screen cell in which no tile draws them. */
function findClippedCurves(driver) {
  const { width, height } = driver.state;
  const formatKey = (point, curve) => formatCell(point) + JSON.stringify(curve);
  const drawnKeys = new Set(
    driver
      .getActiveSprites('tiles')
      .flatMap(tile => parseCurves(tile).map(curve => formatKey(tile, curve))),
  );
  const strokeRadius = driver.state.trail.pathRadius / PATH_UNITS_PER_UNIT;
  const offsets = [0.1 - strokeRadius, strokeRadius - 0.1];
  return getDrawnCurves(driver).filter(curve =>
    [curve.start, curve.end]
      .flatMap(({ x, y }) =>
        offsets.flatMap(offset => [
          { x: x + offset, y },
          { x, y: y + offset },
        ]),
      )
      .filter(({ x, y }) => x >= 0 && x < width && y >= 0 && y < height)
      .some(point => !drawnKeys.has(formatKey(point, curve))),
  );
}

/** Presses at `getPoint(0)`, then moves to `getPoint(frame)` in each of `frameCount` frames. */
function dragFinger(driver, frameCount, getPoint) {
  driver.press(getPoint(0));
  for (let frame = 1; frame <= frameCount; frame++) {
    driver.move(getPoint(frame));
    driver.advance(FRAME_MS);
  }
}

function getLinePoint(frame) {
  return { x: 40 + 10 * frame, y: 450 };
}

function getCirclePoint(frame) {
  return { x: 195 + 100 * Math.cos(frame / 5), y: 400 + 100 * Math.sin(frame / 5) };
}

describe.each(Object.entries(SIMULATIONS))('%s', (_screenKey, simulation) => {
  const createDriver = options => createSceneDriver(simulation, options);

  test('a stroke starts where the finger came down', () => {
    const driver = createDriver();

    dragFinger(driver, 30, getLinePoint);

    expect(getTailX(driver)).toBe(40);
  });

  test('a flick draws to within 9 units of where the finger lifted', () => {
    const driver = createDriver();

    dragFinger(driver, 3, frame => getLinePoint(10 * frame));
    driver.release();
    driver.advance(300);

    const distances = getDrawnCurves(driver).map(({ end }) => getDistance(end, { x: 340, y: 450 }));
    expect(Math.min(...distances)).toBeLessThan(9);
  });

  test.each([false, true])(
    'a lifted stroke is still visible after 2 s, with reduceMotion %s',
    reduceMotion => {
      const driver = createDriver({ reduceMotion });
      dragFinger(driver, 30, getLinePoint);

      driver.release();
      driver.advance(2000);

      expect(driver.getActiveSprites('tiles').map(tile => tile.opacity.toFixed(2))).toEqual([
        '0.50',
        '0.50',
        '0.50',
      ]);
    },
  );

  test.each([false, true])(
    'a lifted stroke and its brush are gone 4 s after touch-down, with reduceMotion %s',
    reduceMotion => {
      const driver = createDriver({ reduceMotion });
      dragFinger(driver, 30, getLinePoint);

      driver.release();
      driver.advance(4000 - 1000 * driver.state.unscaledTimeS);

      expect(['tiles', 'brushes'].flatMap(driver.getActiveSprites)).toEqual([]);
    },
  );

  test.each([false, true])(
    'a stroke is gone within 4 s if its finger stays down, with reduceMotion %s',
    reduceMotion => {
      const driver = createDriver({ reduceMotion });
      dragFinger(driver, 30, getLinePoint);

      driver.advance(4000);

      expect(driver.getActiveSprites('tiles')).toEqual([]);
    },
  );

  test('the strokes of ten fingers that stay down are gone within 4 s', () => {
    const driver = createDriver();
    for (let id = 0; id < 10; id++) {
      driver.press({ id, x: 40, y: 60 + 78 * id });
      driver.move({ id, x: 100, y: 60 + 78 * id });
    }

    driver.advance(4000);

    expect(driver.getActiveSprites('tiles')).toEqual([]);
  });

  test('a stroke is gone within 4 s at 4 frames a second', () => {
    const driver = createDriver();
    dragFinger(driver, 30, getLinePoint);

    driver.release();
    driver.advance(3500, 250);

    expect(driver.getActiveSprites('tiles')).toEqual([]);
  });

  test("the tail of a slow stroke retracts at the finger's speed in each frame", () => {
    const driver = createDriver();
    dragFinger(driver, 300, frame => getLinePoint(frame / 10));

    const tailSteps = Array.from({ length: 20 }, () => {
      const earlierTailX = getTailX(driver);
      driver.advance(FRAME_MS);
      return Math.round(getTailX(driver) - earlierTailX);
    });

    expect(new Set(tailSteps)).toEqual(new Set([1]));
  });

  test('extending a stroke redraws only the tile at its head', () => {
    const driver = createDriver();
    dragFinger(driver, 30, getLinePoint);
    const earlierDetails = driver.getActiveSprites('tiles').map(tile => tile.detail);

    driver.move(getLinePoint(31));
    driver.advance(FRAME_MS);

    const redrawnTiles = driver
      .getActiveSprites('tiles')
      .filter(tile => !earlierDetails.includes(tile.detail));
    expect(redrawnTiles.map(formatCell)).toEqual(['2,3']);
  });

  test('fading redraws no tile', () => {
    const driver = createDriver();
    dragFinger(driver, 30, getLinePoint);
    driver.release();
    driver.advance(500);
    const earlierDetails = driver.getActiveSprites('tiles').map(tile => tile.detail);

    driver.advance(2000);

    expect(
      driver.getActiveSprites('tiles').map(tile => earlierDetails.includes(tile.detail)),
    ).toEqual([true, true, true]);
  });

  test('a stroke that crosses itself has one tile in each cell, so no part fades darker', () => {
    const driver = createDriver();

    dragFinger(driver, 100, getCirclePoint);

    expect(driver.getActiveSprites('tiles').map(formatCell).sort()).toEqual([
      '0,2',
      '0,3',
      '1,2',
      '1,3',
      '2,2',
      '2,3',
    ]);
  });

  test('the later stroke is in front in every cell, whichever reached the cell first', () => {
    const driver = createDriver();
    driver.press({ id: 0, x: 40, y: 450 });
    driver.press({ id: 1, x: 350, y: 450 });

    driver.move({ id: 0, x: 350, y: 450 });
    driver.move({ id: 1, x: 40, y: 450 });
    driver.advance(500);

    const tiles = driver.getActiveSprites('tiles');
    const colorIndexesByCell = ['0,3', '1,3', '2,3'].map(cell =>
      tiles.filter(tile => formatCell(tile) === cell).map(tile => tile.detail.colorIndex),
    );
    expect(colorIndexesByCell).toEqual([
      [0, 1],
      [0, 1],
      [0, 1],
    ]);
  });

  test('neighbouring tiles draw the same curves, also when ten fingers exhaust the pool', () => {
    const driver = createDriver();
    const random = { seed: 7 };

    const clippedCurves = Array.from({ length: 30 }, () => {
      for (let frame = 0; frame < 10; frame++) {
        Array.from({ length: 4 }, () => sendRandomTouch(driver, random));
        driver.advance(FRAME_MS);
      }
      return findClippedCurves(driver);
    });

    expect(clippedCurves.flat()).toEqual([]);
  });

  test('consecutive touches take the six colours in turn', () => {
    const driver = createDriver();

    const colorIndexes = Array.from({ length: 7 }, () => {
      driver.advance(3000);
      dragFinger(driver, 5, getLinePoint);
      driver.release();
      return driver.getActiveSprites('tiles')[0].detail.colorIndex;
    });

    expect(colorIndexes).toEqual([0, 1, 2, 3, 4, 5, 0]);
  });

  test('a stroke outlasts the recycling of its brush by fast taps', () => {
    const driver = createDriver();
    dragFinger(driver, 30, getLinePoint);

    for (let tapCount = 0; tapCount < 20; tapCount++) {
      driver.press({ x: 50 + 70 * (tapCount % 5), y: 600 + 60 * Math.floor(tapCount / 5) });
      driver.advance(FRAME_MS);
    }

    expect(driver.getActiveSprites('tiles')).toHaveLength(3);
  });

  test('a tap on a brush of a full pool reuses it at its age', () => {
    const driver = createDriver();
    for (let tapCount = 0; tapCount < 12; tapCount++) {
      driver.tap({ x: 200, y: 200 + 50 * tapCount });
    }
    driver.advance(500);

    driver.press({ x: 200, y: 350 });

    expect(driver.getActiveSprites('brushes').filter(brush => brush.isHeld)).toMatchObject([
      { index: 3, ageS: expect.closeTo(0.5) },
    ]);
  });

  test('a finger draws while twelve others rest on the screen', () => {
    const driver = createDriver();
    for (let id = 1; id <= 12; id++) {
      driver.press({ id, x: 30 * id, y: 700 });
    }

    dragFinger(driver, 30, getLinePoint);

    expect(driver.getActiveSprites('tiles')).toHaveLength(3);
  });
});
