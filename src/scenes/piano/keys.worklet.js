'worklet';

import { clamp, easeInOut, lerp } from '../engine/math.worklet';
import { requestSound } from '../engine/soundRequests.worklet';
import { createSprite, setScale } from '../engine/sprites.worklet';
import { tryStartCooldown } from '../shared/cooldowns.worklet';
import { stepExpressiveEyes } from '../shared/expressiveEyes.worklet';
import { stepGaze } from '../shared/gaze.worklet';
import { createSpring, stepSpring } from '../shared/springs.worklet';
import { getKeyboardLayout, getKeyPosition } from './layout.worklet';
import { KEY_NOTES, NOTE_DURATION_S } from './scale.worklet';

const KEY_TRAVEL = 10;
/** The shortest tap keeps a key down for this long, so it rises at most three times a second. */
const MIN_PRESS_DURATION_S = 1 / 3;
const DEPTH_SPRING = { frequencyHz: 4.5, dampingRatio: 0.42 };
const VOICE_SPRING = { frequencyHz: 4.5, dampingRatio: 0.7 };
const ACCENT_SPRING = { frequencyHz: 2.9, dampingRatio: 0.38 };
const ACCENT_VELOCITY = 30;
const ACCENT_COOLDOWN_S = 0.45;
const OPEN_MOUTH_THRESHOLD = 0.25;
/** Three rings in this period pass a point less than three times a second, so they do not flash. */
const RING_PERIOD_S = 1.3;

export function createKeys(state) {
  const { capWidth, capHeight, faceScale } = getKeyboardLayout(state);
  return KEY_NOTES.map((_, index) => {
    const { x, y } = getKeyPosition(state, index);
    return createSprite({
      index,
      x,
      y,
      restY: y,
      faceScale,
      gazeRangeX: 0.06 * capWidth,
      gazeRangeY: 0.06 * capHeight,
      pointerCount: 0,
      cooldownEndS: 0,
      strikeTimeS: -NOTE_DURATION_S,
      depth: createSpring(0, DEPTH_SPRING),
      voice: createSpring(0, VOICE_SPRING),
      accent: createSpring(0, ACCENT_SPRING),
    });
  });
}

export function strikeKey(state, key) {
  key.strikeTimeS = state.unscaledTimeS;
  if (tryStartCooldown(state, key, ACCENT_COOLDOWN_S)) {
    key.accent.velocity = ACCENT_VELOCITY;
  }
  requestSound(state, KEY_NOTES[key.index]);
}

function poseFace({ timeS, sprites }, key) {
  const face = sprites.faces[key.index];
  const voice = key.voice.value;
  // The phase offset sends a slow wave along the keyboard.
  const swayPhase = 1.6 * timeS - 0.9 * key.index;
  face.x = key.gazeRangeX * face.gazeX.value + 3 * Math.sin(swayPhase);
  face.y = key.gazeRangeY * face.gazeY.value - 5 * voice;
  face.rotation = 0.05 * Math.sin(swayPhase) + 0.1 * voice * Math.sin(8 * timeS);
  setScale(face, key.faceScale * (1 + 0.16 * key.accent.value));
}

function poseMouth({ timeS, sprites }, key) {
  const voice = key.voice.value;
  const mouth = sprites.mouths[key.index];
  const smile = sprites.smiles[key.index];
  mouth.isActive = voice > OPEN_MOUTH_THRESHOLD;
  mouth.scaleX = 1 + 0.06 * Math.sin(26 * timeS);
  mouth.scaleY = voice;
  smile.isActive = !mouth.isActive;
  smile.scaleY = 1 - voice;
}

function poseRings({ timeS, sprites }, key) {
  const ringCount = sprites.rings.length / sprites.keys.length;
  const strength = clamp(key.voice.value, 0, 1);
  for (let index = 0; index < ringCount; index++) {
    const ring = sprites.rings[key.index * ringCount + index];
    const progress = (timeS / RING_PERIOD_S + index / ringCount) % 1;
    setScale(ring, lerp(0.4, 1.5, progress));
    ring.opacity = strength * Math.min(5 * progress, 1 - progress);
  }
}

/** The key keeps time with its sound, which reduce motion does not slow. */
export function stepKey(state, key, deltaS) {
  const elapsedS = state.unscaledTimeS - key.strikeTimeS;
  const unscaledDeltaS = deltaS / state.motion.speedScale;
  const isDown = key.pointerCount > 0 || elapsedS < MIN_PRESS_DURATION_S;
  const loudness = 1 - easeInOut((2 * elapsedS) / NOTE_DURATION_S - 1);

  stepSpring(key.depth, isDown ? 1 : 0, deltaS);
  stepSpring(key.voice, loudness, unscaledDeltaS);
  stepSpring(key.accent, 0, deltaS);
  stepGaze(state, state.sprites.faces[key.index], key, deltaS);
  stepExpressiveEyes(state, key.index, isDown || loudness > 0.2, deltaS);

  key.y = key.restY + KEY_TRAVEL * key.depth.value;
  poseFace(state, key);
  poseMouth(state, key);
  poseRings(state, key);
}
