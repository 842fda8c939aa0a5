'worklet';

/** The keys' notes from low to high, which are also their sound names. */
export const KEY_NOTES = ['C5', 'D5', 'E5', 'G5', 'A5', 'C6'];

export const NOTE_DURATION_S = 1;
