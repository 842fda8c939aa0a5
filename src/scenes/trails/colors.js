import { HIGH_CONTRAST_PLAY_COLORS } from '../../constants/playColors';

const { yellow, aqua, pink } = HIGH_CONTRAST_PLAY_COLORS;

/** One for each colour index. */
export const HIGH_CONTRAST_TRAIL_COLORS = [yellow, aqua, pink, '#8CFF5A', '#FFA033', '#7FC8FF'];
