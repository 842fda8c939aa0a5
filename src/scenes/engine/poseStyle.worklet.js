'worklet';

function roundToThousandths(value) {
  return Math.round(value * 1000) / 1000;
}

/** Returns the style of a view rasterized at `maxScale`. Each transform entry costs time per frame. */
export function getPoseStyle(pose, pointsPerUnit, maxScale) {
  if (pose === null) {
    return { opacity: 0 };
  }
  const scaleX = roundToThousandths(pose.scaleX / maxScale);
  const scaleY = roundToThousandths(pose.scaleY / maxScale);
  const transform = [
    { translateX: roundToThousandths(pose.x * pointsPerUnit) },
    { translateY: roundToThousandths(pose.y * pointsPerUnit) },
  ];
  if (pose.rotation !== 0) {
    transform.push({ rotate: `${roundToThousandths(pose.rotation)}rad` });
  }
  if (scaleX === scaleY) {
    transform.push({ scale: scaleX });
  } else {
    transform.push({ scaleX }, { scaleY });
  }
  return { opacity: pose.opacity, transform };
}
