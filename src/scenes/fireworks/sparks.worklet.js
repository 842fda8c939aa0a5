'worklet';

import { easeInOut, FULL_TURN, getSpringProgress, lerp } from '../engine/math.worklet';
import { getRandom } from '../engine/random.worklet';
import { setScale, spawnSprite } from '../engine/sprites.worklet';

const SPARK_LIFETIME_S = 0.6;
const GLITTER_LIFETIME_S = 0.9;
const GLITTER_SPEED = 85;
const GLITTER_LIFT_SPEED = 40;
const GLITTER_GRAVITY = 150;

/** Spawns the spark from which a bloom opens. */
export function spawnSpark(state, { x, y }) {
  spawnSprite(state.sprites.sparks, { x, y });
}

export function stepSpark(_state, spark) {
  const progress = spark.ageS / SPARK_LIFETIME_S;
  const growth = lerp(0.5, 1, getSpringProgress(1.5 * spark.ageS));
  setScale(spark, growth * (1 - easeInOut(1.6 * progress - 0.6)));
  spark.rotation = 1.4 * progress;
  spark.isActive = progress < 1;
}

export function spawnGlitter(state, { x, y }) {
  const angle = getRandom(state, 0, FULL_TURN);
  spawnSprite(state.sprites.glitter, {
    x,
    y,
    rotation: angle,
    size: getRandom(state, 0.6, 1),
    velocityX: GLITTER_SPEED * Math.cos(angle),
    velocityY: GLITTER_SPEED * Math.sin(angle) - GLITTER_LIFT_SPEED,
  });
}

export function stepGlitter(_state, glitter, deltaS) {
  const progress = glitter.ageS / GLITTER_LIFETIME_S;
  glitter.velocityY += GLITTER_GRAVITY * deltaS;
  glitter.x += glitter.velocityX * deltaS;
  glitter.y += glitter.velocityY * deltaS;
  glitter.rotation += 2 * deltaS;
  setScale(glitter, glitter.size * getSpringProgress(glitter.ageS) * (1 - progress * progress));
  glitter.isActive = progress < 1;
}
