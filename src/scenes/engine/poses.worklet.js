'worklet';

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
  if (pose === null) {
    return !isVisible(sprite);
  }
  return (
    sprite.isActive &&
    pose.x === sprite.x &&
    pose.y === sprite.y &&
    pose.rotation === sprite.rotation &&
    pose.scaleX === sprite.scaleX &&
    pose.scaleY === sprite.scaleY &&
    pose.opacity === sprite.opacity &&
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
