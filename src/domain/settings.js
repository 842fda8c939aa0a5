export const DEFAULT_SETTINGS = {
  reduceMotion: false,
  highContrast: false,
  soundOn: true,
  defaultVolumeCeiling: 0.4,
  lastVolumeCeiling: 0.4,
  defaultTimerMin: 10,
  ageGroupShown: 'calm',
};
