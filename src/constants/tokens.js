// CommonJS, because tailwind.config.js loads this file in Node.

const DEFAULT_COLORS = {
  background: '#FAF7F2',
  card: '#FFFFFF',
  control: '#F1EDE6',
  text: '#17212B',
  textMuted: '#56616E',
  border: '#E7E3DC',
  borderStrong: '#8A929C',
  switchTrack: '#8A929C',
  primary: '#1C6B5F',
  onPrimary: '#FFFFFF',
  primaryTint: '#E2F2EE',
  primarySoft: '#529E92',
  danger: '#B9322B',
  dangerTint: '#FDECEA',
  feed: '#9A5606',
  feedTint: '#FFEFD3',
  diaper: '#17659E',
  diaperTint: '#DFF0FC',
  nap: '#5F47BF',
  napTint: '#ECE7FD',
  toast: '#17212B',
  onDark: '#FFFFFF',
  toastAccent: '#7FE0C8',
  toastDanger: '#FF9C94',
  scrim: '#0B1230',
};

const HIGH_CONTRAST_COLORS = {
  background: '#000000',
  card: '#101418',
  control: '#101418',
  text: '#FFFFFF',
  textMuted: '#E3E8EE',
  border: '#FFFFFF',
  borderStrong: '#FFFFFF',
  switchTrack: '#8A929C',
  primary: '#FFE600',
  onPrimary: '#000000',
  primaryTint: '#2A2700',
  primarySoft: '#FFFFFF',
  danger: '#FF9C94',
  dangerTint: '#101418',
  feed: '#FFC766',
  feedTint: '#101418',
  diaper: '#7FD4FF',
  diaperTint: '#101418',
  nap: '#CDBDFF',
  napTint: '#101418',
  toast: '#101418',
  onDark: '#FFFFFF',
  toastAccent: '#FFE600',
  toastDanger: '#FF9C94',
  scrim: '#000000',
};

const FONT_FAMILIES = {
  regular: 'RedditSans-Regular',
  medium: 'RedditSans-Medium',
  bold: 'RedditSans-Bold',
};

const TEXT_VARIANTS = {
  display: { fontSize: 42, lineHeight: 52, weight: 'bold', maxTextScale: 1.25 },
  title: { fontSize: 27, lineHeight: 34, weight: 'bold', maxTextScale: 1.6 },
  subtitle: { fontSize: 22, lineHeight: 28, weight: 'bold', maxTextScale: 1.8 },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  callout: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  small: { fontSize: 12, lineHeight: 16, weight: 'bold' },
};

const HIGH_CONTRAST_TEXT_SCALE = 1.2;

const RADII = { card: 24, field: 16 };

module.exports = {
  DEFAULT_COLORS,
  HIGH_CONTRAST_COLORS,
  FONT_FAMILIES,
  TEXT_VARIANTS,
  HIGH_CONTRAST_TEXT_SCALE,
  RADII,
};
