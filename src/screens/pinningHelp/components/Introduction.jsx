import { faThumbtack } from '@fortawesome/free-solid-svg-icons/faThumbtack';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../context/ThemeContext';
import { usePageLayout } from '../../../hooks/usePageLayout';

export function Introduction({ title, message }) {
  const { cardStyle, controlStyle } = useTheme();
  const { isShort } = usePageLayout();
  return (
    <View className="items-center gap-1 rounded-card bg-primaryTint p-5" style={controlStyle}>
      {!isShort && (
        <View
          className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-card"
          style={cardStyle}
        >
          <Icon icon={faThumbtack} size={28} color="primary" />
        </View>
      )}
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText variant={isShort ? 'callout' : 'body'} color="textMuted" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
