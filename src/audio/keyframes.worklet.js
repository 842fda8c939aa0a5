'worklet';

/**
 * Interpolates linearly between keyframes: one of `values` for each of the ascending `timesS`.
 * Before the first and after the last, the value is constant.
 */
export function interpolateKeyframes(timesS, values, timeS) {
  const lastIndex = timesS.length - 1;
  if (timeS <= timesS[0]) {
    return values[0];
  }
  if (timeS >= timesS[lastIndex]) {
    return values[lastIndex];
  }
  let index = 0;
  while (timeS > timesS[index + 1]) {
    index++;
  }
  const progress = (timeS - timesS[index]) / (timesS[index + 1] - timesS[index]);
  return values[index] + (values[index + 1] - values[index]) * progress;
}
