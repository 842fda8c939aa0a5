import { tryStartCooldown } from './cooldowns.worklet';

test.each([
  [0.4, false],
  [0.5, true],
])('%d s into a cooldown of 0.5 s, starting another returns %s', (timeS, expectedResult) => {
  const sprite = { cooldownEndS: 0 };
  tryStartCooldown({ timeS: 0 }, sprite, 0.5);

  expect(tryStartCooldown({ timeS }, sprite, 0.5)).toBe(expectedResult);
});
