import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { isOpenNap } from '../../../domain/careEvents';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { formatCareStatus } from '../../../localization/formatCareStatus';
import { CARE_ICONS } from '../../shared/careIcons';

export function QuickButton({ type, latestEvent, now, onPress }) {
  const { t } = useTranslation();
  const { colors, controlStyle } = useTheme();
  const { isNarrow, hasLargeText } = usePageLayout();
  const isNapping = latestEvent !== undefined && isOpenNap(latestEvent);
  const color = isNapping ? 'onPrimary' : type;
  const isIconAbove = isNarrow && !hasLargeText;
  const label = isNapping ? t('care.endNap') : t(`care.types.${type}`);
  const formatStatus = context =>
    latestEvent ? formatCareStatus(latestEvent, now, context) : t('care.tapToLog');

  return (
    <Touchable
      aria-label={`${label} ${formatStatus()}`}
      className={`min-h-16 items-center gap-0.5 rounded-[20px] px-1 py-3 ${hasLargeText ? '' : 'flex-1'}`}
      style={[{ backgroundColor: isNapping ? colors.nap : colors[`${type}Tint`] }, controlStyle]}
      onPress={onPress}
    >
      <View className={`items-center gap-x-1.5 gap-y-0.5 ${isIconAbove ? 'flex-col' : 'flex-row'}`}>
        <Icon icon={CARE_ICONS[type]} size={20} color={color} />
        <AppText weight="bold" color={color}>
          {label}
        </AppText>
      </View>
      <AppText variant="small" weight="medium" color={color} className="text-center">
        {formatStatus('compact')}
      </AppText>
    </Touchable>
  );
}
