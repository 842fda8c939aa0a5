export const PLAY_COLORS = {
  coral: '#FF7A6B',
  amber: '#FFB13D',
  lemon: '#FFDD57',
  mint: '#45CFA0',
  sky: '#4FB3F6',
  violet: '#9B82F3',
  pink: '#FF8FC0',
  spark: '#FFF6D8',
  face: '#27304A',
  cheek: '#FFADBA',
  tongue: '#FF6F8E',
};

export const HIGH_CONTRAST_PLAY_COLORS = {
  white: '#FFFFFF',
  yellow: '#FFE600',
  aqua: '#4DFFE1',
  pink: '#FF8FD0',
};
