import { createWhiteNoise } from './noise';

test('the 10,000th sample from seed 1 is the check value of the Park-Miller generator', () => {
  const samples = createWhiteNoise(10_000, 1);

  expect((samples[9999] + 1) * 2 ** 30).toBe(1_043_618_065);
});

test('different seeds give different noise', () => {
  expect(createWhiteNoise(4, 2)).not.toEqual(createWhiteNoise(4, 1));
});
