import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { FIXED_CONTROL_MAX_TEXT_SCALE } from '../../../constants/layout';
import { useTheme } from '../../../context/ThemeContext';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { formatShortWeekday, formatWeekday } from '../../../localization/formatDate';
import { formatMinuteCount, formatSpokenMinutes } from '../../../localization/formatDuration';

const PLOT_HEIGHT = 176;
const MAX_BAR_HEIGHT = 144;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 9;
const BAR_TO_CONTENT_WIDTH_RATIO = 0.086;
const LABEL_PROPS = { variant: 'caption', maxFontSizeMultiplier: FIXED_CONTROL_MAX_TEXT_SCALE };

function Bar({ heightFraction, color }) {
  const { colors } = useTheme();
  const { contentWidth } = usePageLayout();
  const width = Math.round(contentWidth * BAR_TO_CONTENT_WIDTH_RATIO);
  const height = Math.max(Math.round(heightFraction * MAX_BAR_HEIGHT), MIN_BAR_HEIGHT);
  const radius = Math.min(BAR_RADIUS, height / 2);
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} rx={radius} fill={colors[color]} />
    </Svg>
  );
}

/** One day of the chart. A bar of `scaleMs` has the full height. */
export function DayColumn({ day: { dayStart, countedMs }, scaleMs, now }) {
  const { t } = useTranslation();
  const { isVeryNarrow } = usePageLayout();
  const isToday = isSameDay(dayStart, now);
  const hasFigure = dayStart <= now || countedMs > 0;
  const label = t(hasFigure ? 'weekly.dayLabel' : 'weekly.futureDayLabel', {
    day: formatWeekday(dayStart),
    duration: formatSpokenMinutes(countedMs),
  });

  return (
    <View accessible role="img" aria-label={label} className="flex-1 items-center gap-2">
      <View
        className="items-center justify-end gap-1 self-stretch border-b border-border pb-0.5"
        style={{ height: PLOT_HEIGHT }}
      >
        {hasFigure && (
          <AppText {...LABEL_PROPS} weight="bold" color={countedMs > 0 ? 'text' : 'textMuted'}>
            {formatMinuteCount(countedMs)}
          </AppText>
        )}
        {countedMs > 0 && (
          <Bar heightFraction={countedMs / scaleMs} color={isToday ? 'primary' : 'primarySoft'} />
        )}
      </View>
      <AppText
        {...LABEL_PROPS}
        weight={isToday ? 'bold' : 'regular'}
        color={isToday ? 'primary' : 'textMuted'}
      >
        {formatShortWeekday(dayStart, isVeryNarrow)}
      </AppText>
    </View>
  );
}
