export const AGE_GROUPS = ['calm', 'playful'];

export const PLAY_SCREENS = [
  { key: 'bubbles', group: 'calm', usesSound: true },
  { key: 'drift', group: 'calm', usesSound: false },
  { key: 'ripple', group: 'calm', usesSound: true },
  { key: 'peekaboo', group: 'calm', usesSound: true },
  { key: 'glow', group: 'calm', usesSound: true },
  { key: 'fingerpaint', group: 'playful', usesSound: true },
  { key: 'animals', group: 'playful', usesSound: true },
  { key: 'piano', group: 'playful', usesSound: true },
  { key: 'balloons', group: 'playful', usesSound: true },
  { key: 'fireworks', group: 'playful', usesSound: true },
  { key: 'shapes', group: 'playful', usesSound: true },
];

export function getPlayScreen(screenKey) {
  return PLAY_SCREENS.find(playScreen => playScreen.key === screenKey);
}
