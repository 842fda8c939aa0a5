import { getPose, publishPoses } from './poses.worklet';
import { getPoseStyle } from './poseStyle.worklet';
import { createSprite } from './sprites.worklet';

/** Publishes a visible sprite after each of `changes`, and returns the pose that its view has. */
function getPublishedPose(...changes) {
  const sprite = createSprite();
  const sharedPose = { value: getPose(sprite) };
  for (const change of changes) {
    publishPoses({ pool: [Object.assign(sprite, change)] }, { pool: [sharedPose] });
  }
  return sharedPose.value;
}

test('does not publish a movement of a tenth of a unit', () => {
  expect(getPublishedPose({ x: 0.1 }).x).toBe(0);
});

test('publishes small movements once they accumulate', () => {
  expect(getPublishedPose({ x: 0.1 }, { x: 0.2 }).x).toBe(0.2);
});

test.each([{ isActive: false }, { opacity: 0 }])('hides the view after %j', change => {
  expect(getPoseStyle(getPublishedPose(change), 1, 1)).toEqual({ opacity: 0 });
});

test('converts a pose to points, and to a scale relative to the raster', () => {
  const pose = getPublishedPose({ x: 10, y: 20, rotation: 0.5, scaleX: 1, scaleY: 2 });

  expect(getPoseStyle(pose, 1.5, 2).transform).toEqual([
    { translateX: 15 },
    { translateY: 30 },
    { rotate: '0.5rad' },
    { scaleX: 0.5 },
    { scaleY: 1 },
  ]);
});
