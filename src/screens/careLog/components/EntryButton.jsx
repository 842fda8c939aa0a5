import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chevron } from '../../../components/Chevron';
import { IconBadge } from '../../../components/IconBadge';
import { Touchable } from '../../../components/Touchable';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { CARE_ICONS } from '../../shared/careIcons';

function Caption({ text }) {
  return (
    <AppText variant="caption" color="textMuted">
      {text}
    </AppText>
  );
}

/** The layout of an entry. `reservedWidth` stays free of text, for a control drawn over it. */
export function EntryButton({ type, title, detail, time, timeDetail, reservedWidth, onPress }) {
  const { isNarrow } = usePageLayout();
  return (
    <Touchable className="min-h-16 flex-row items-center gap-3 px-4 py-2.5" onPress={onPress}>
      <IconBadge icon={CARE_ICONS[type]} color={type} />
      <View
        className={`flex-1 ${isNarrow ? '' : 'flex-row items-center justify-between gap-2'}`}
        style={{ paddingRight: reservedWidth }}
      >
        <View className={isNarrow && time ? 'flex-row flex-wrap items-baseline gap-x-2' : ''}>
          <AppText weight="medium">{title}</AppText>
          {detail && <Caption text={detail} />}
        </View>
        {time && (
          <View className={isNarrow ? '' : 'shrink items-end'}>
            <AppText variant={isNarrow || timeDetail ? 'callout' : 'body'} color="textMuted">
              {time}
            </AppText>
            {timeDetail && <Caption text={timeDetail} />}
          </View>
        )}
      </View>
      <Chevron />
    </Touchable>
  );
}
