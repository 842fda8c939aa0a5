import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';
import { FIXED_CONTROL_MAX_TEXT_SCALE } from '../../../constants/layout';

export function StepRow({ stepNumber, title, detail }) {
  return (
    <View accessible tabIndex={0} className="flex-row items-center gap-3 px-4 py-3">
      <IconBadge>
        <AppText weight="bold" color="primary" maxFontSizeMultiplier={FIXED_CONTROL_MAX_TEXT_SCALE}>
          {stepNumber}
        </AppText>
      </IconBadge>
      <View className="flex-1">
        <AppText weight="medium">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </View>
    </View>
  );
}
