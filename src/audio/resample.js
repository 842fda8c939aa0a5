/** Returns `input` converted from `inputRate` to `outputRate` by linear interpolation. */
export function resampleSignal(input, inputRate, outputRate) {
  const step = inputRate / outputRate;
  const sampleCount = Math.floor((input.length - 1) / step);
  const output = new Float32Array(sampleCount);
  let inputIndex = 1;
  let previous = input[0];
  let next = input[1];
  let fraction = 0;
  for (let index = 0; index < sampleCount; index++) {
    while (fraction >= 1) {
      fraction -= 1;
      inputIndex += 1;
      previous = next;
      next = input[inputIndex];
    }
    output[index] = previous + (next - previous) * fraction;
    fraction += step;
  }
  return output;
}
