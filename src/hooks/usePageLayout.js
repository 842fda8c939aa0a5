import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, TAB_BAR_HEIGHT } from '../constants/layout';
import { useTheme } from '../context/ThemeContext';

const MIN_VERTICAL_PADDING = 16;
const SAFE_AREA_GAP = 6;
const SHORT_WINDOW_HEIGHT = 700;
const NARROW_CONTENT_WIDTH = 310;

/** Returns the paddings that centre a page of at most `maxWidth` inside the safe area. */
export function usePageLayout(maxWidth = MAX_CONTENT_WIDTH) {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { textScale } = useTheme();

  const sideMargin = Math.max(insets.left, insets.right) + PAGE_MARGIN;
  const contentWidth = Math.min(width - 2 * sideMargin, maxWidth);
  const paddingBottom = Math.max(insets.bottom + SAFE_AREA_GAP, MIN_VERTICAL_PADDING);

  return {
    contentWidth,
    paddingHorizontal: (width - contentWidth) / 2,
    paddingTop: Math.max(insets.top + SAFE_AREA_GAP, MIN_VERTICAL_PADDING),
    paddingBottom,
    tabBarClearance: paddingBottom + TAB_BAR_HEIGHT + MIN_VERTICAL_PADDING,
    isShort: height - insets.top - insets.bottom < SHORT_WINDOW_HEIGHT,
    // Relative to the text size: large text needs the stacked layouts of a small phone.
    isNarrow: contentWidth / (fontScale * textScale) < NARROW_CONTENT_WIDTH,
  };
}
