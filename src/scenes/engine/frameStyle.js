/** Returns the style of a view of `width` by `height` units, centred on `x` and `y`. */
export function getFrameStyle({ originX, originY, pointsPerUnit }, { x, y, width, height }) {
  return {
    position: 'absolute',
    left: originX + (x - width / 2) * pointsPerUnit,
    top: originY + (y - height / 2) * pointsPerUnit,
    width: width * pointsPerUnit,
    height: height * pointsPerUnit,
  };
}
