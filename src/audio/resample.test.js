import { resampleSignal } from './resample';

test('upsampling interpolates between the input samples', () => {
  expect([...resampleSignal([0, 4, -4], 1, 2)]).toEqual([0, 2, 4, 0]);
});

test('downsampling by a fractional ratio keeps the slope of a ramp in time', () => {
  expect([...resampleSignal([0, 1, 2, 3, 4, 5, 6], 3, 2)]).toEqual([0, 1.5, 3, 4.5]);
});
