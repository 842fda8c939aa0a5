import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  EMPTY_ART_SIZE,
  MAX_CONTENT_WIDTH,
  PAGE_MARGIN,
  TAB_BAR_HEIGHT,
} from '../constants/layout';
import { useTheme } from '../context/ThemeContext';

const MIN_VERTICAL_PADDING = 16;
const SAFE_AREA_GAP = 6;
const SHORT_WINDOW_HEIGHT = 700;
const NARROW_CONTENT_WIDTH = 310;
const VERY_NARROW_CONTENT_WIDTH = 270;
// Even the smallest phone in high contrast is wider, unless its system text is enlarged.
const LARGE_TEXT_CONTENT_WIDTH = 225;
const SHORT_EMPTY_ART_SIZE = 104;

/** Returns the paddings that centre a page of at most `maxWidth` inside the safe area. */
export function usePageLayout(maxWidth = MAX_CONTENT_WIDTH) {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { textScale } = useTheme();

  const sideMargin = Math.max(insets.left, insets.right) + PAGE_MARGIN;
  const contentWidth = Math.min(width - 2 * sideMargin, maxWidth);
  const paddingBottom = Math.max(insets.bottom + SAFE_AREA_GAP, MIN_VERTICAL_PADDING);
  const isShort = height - insets.top - insets.bottom < SHORT_WINDOW_HEIGHT;
  // Large text needs the stacked layouts of a small phone.
  const textRelativeWidth = contentWidth / (fontScale * textScale);

  return {
    contentWidth,
    paddingHorizontal: (width - contentWidth) / 2,
    paddingTop: Math.max(insets.top + SAFE_AREA_GAP, MIN_VERTICAL_PADDING),
    paddingBottom,
    tabBarClearance: paddingBottom + TAB_BAR_HEIGHT + MIN_VERTICAL_PADDING,
    emptyArtSize: isShort ? SHORT_EMPTY_ART_SIZE : EMPTY_ART_SIZE,
    isShort,
    isNarrow: textRelativeWidth < NARROW_CONTENT_WIDTH,
    isVeryNarrow: textRelativeWidth < VERY_NARROW_CONTENT_WIDTH,
    hasLargeText: textRelativeWidth < LARGE_TEXT_CONTENT_WIDTH,
  };
}
