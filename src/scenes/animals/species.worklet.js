'worklet';

/**
 * The animals in quadrant order, and how each moves. Speeds are in radians per second.
 * `earSwing` is the angle of a fully raised right ear, and `callTilt` that of a calling head.
 */
export const SPECIES = [
  {
    callName: 'meow',
    treatPool: 'fish',
    hopHeight: 24,
    swaySpeed: 1.3,
    tailSpeed: 1.9,
    earSwing: 0.24,
    callTilt: -0.14,
  },
  {
    callName: 'woof',
    treatPool: 'bones',
    hopHeight: 30,
    swaySpeed: 1.7,
    tailSpeed: 6,
    earSwing: -0.26,
    callTilt: 0.08,
  },
  {
    callName: 'moo',
    treatPool: 'flowers',
    hopHeight: 18,
    swaySpeed: 1,
    tailSpeed: 1.5,
    earSwing: -0.42,
    callTilt: 0.09,
  },
  {
    callName: 'quack',
    treatPool: 'strawberries',
    hopHeight: 32,
    swaySpeed: 2,
    tailSpeed: 3.4,
    earSwing: 0.45,
    callTilt: -0.08,
  },
];
