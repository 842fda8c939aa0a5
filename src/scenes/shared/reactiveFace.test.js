import { createReactiveFacePools, startReaction, stepReactiveFace } from './reactiveFace.worklet';

const CHARACTER = { index: 0, x: 100, y: 100 };
const FRAME_S = 0.01;

function createFace() {
  const state = { timeS: 0, sprites: createReactiveFacePools(1) };
  function advanceSeconds(durationS) {
    for (let frame = 0; frame < Math.round(durationS / FRAME_S); frame++) {
      state.timeS += FRAME_S;
      stepReactiveFace(state, CHARACTER, FRAME_S);
    }
  }
  return { state, advanceSeconds, eyes: state.sprites.eyes[0], mouth: state.sprites.mouths[0] };
}

test('the eyes blink without a reaction', () => {
  const { advanceSeconds, eyes } = createFace();

  advanceSeconds(3.29);

  expect(eyes.scaleY).toBe(0.12);
});

test('a reaction turns the eyes toward its point', () => {
  const { state, advanceSeconds, eyes } = createFace();

  startReaction(state, CHARACTER, { x: 0, y: 100 });
  advanceSeconds(0.2);

  expect(eyes).toMatchObject({ x: -3, y: 0 });
});

test('a reaction opens the mouth', () => {
  const { state, advanceSeconds, mouth } = createFace();

  startReaction(state, CHARACTER, CHARACTER);
  advanceSeconds(0.2);

  expect(mouth).toMatchObject({ scaleY: 1, opacity: 1 });
});

test('the face is exactly at rest a second after a reaction', () => {
  const { state, advanceSeconds, eyes, mouth } = createFace();

  startReaction(state, CHARACTER, { x: 300, y: 300 });
  advanceSeconds(1);

  expect([eyes.x, eyes.y, mouth.opacity]).toEqual([0, 0, 0]);
});
