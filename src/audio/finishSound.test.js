import { getAttackMs, getPeak, SAMPLE_RATE } from '../../test/audioAnalysis';
import { finishSound } from './finishSound';

function createConstantSignal(amplitude) {
  return new Float32Array(SAMPLE_RATE / 2).fill(amplitude);
}

test('an instant onset gets an attack of at least 20 ms', () => {
  const samples = finishSound(createConstantSignal(1), SAMPLE_RATE);

  expect(getAttackMs(samples)).toBeGreaterThanOrEqual(20);
});

test('an abrupt end fades to zero', () => {
  const samples = finishSound(createConstantSignal(1), SAMPLE_RATE);

  expect(samples[samples.length - 1]).toBe(0);
});

test.each([0.001, 40])('a signal of amplitude %d is normalized to an RMS of 0.09', amplitude => {
  const samples = finishSound(createConstantSignal(amplitude), SAMPLE_RATE);

  expect(getPeak(samples)).toBeCloseTo(0.09, 5);
});

test('a signal with a high crest factor is limited to a peak of 0.16', () => {
  const samples = createConstantSignal(0.01);
  samples[SAMPLE_RATE / 4] = -1;

  expect(getPeak(finishSound(samples, SAMPLE_RATE))).toBeCloseTo(0.16, 5);
});
