'worklet';

// A smaller change is less than a pixel on any sprite, so it waits until it has accumulated.
const POSITION_TOLERANCE = 0.15;
const RATIO_TOLERANCE = 0.002;

function isVisible(sprite) {
  return sprite.isActive && sprite.opacity > 0;
}

/** Returns what the view draws of `sprite`, or null if it is invisible. */
export function getPose(sprite) {
  if (!isVisible(sprite)) {
    return null;
  }
  const { x, y, rotation, scaleX, scaleY, opacity, detail } = sprite;
  return { x, y, rotation, scaleX, scaleY, opacity, detail };
}

function isPoseCurrent(pose, sprite) {
  if (pose === null || !isVisible(sprite)) {
    return pose === null && !isVisible(sprite);
  }
  return (
    Math.abs(pose.y - sprite.y) < POSITION_TOLERANCE &&
    Math.abs(pose.x - sprite.x) < POSITION_TOLERANCE &&
    Math.abs(pose.rotation - sprite.rotation) < RATIO_TOLERANCE &&
    Math.abs(pose.scaleX - sprite.scaleX) < RATIO_TOLERANCE &&
    Math.abs(pose.scaleY - sprite.scaleY) < RATIO_TOLERANCE &&
    Math.abs(pose.opacity - sprite.opacity) < RATIO_TOLERANCE &&
    pose.detail === sprite.detail
  );
}

/** Copies the changed `sprites` to their shared values, so a still or hidden view costs nothing. */
export function publishPoses(sprites, sharedPoses) {
  for (const poolName in sprites) {
    const pool = sprites[poolName];
    const poolPoses = sharedPoses[poolName];
    for (let index = 0; index < pool.length; index++) {
      if (!isPoseCurrent(poolPoses[index].value, pool[index])) {
        poolPoses[index].value = getPose(pool[index]);
      }
    }
  }
}
