import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';
import { usePageLayout } from '../../../hooks/usePageLayout';

export function SummaryRow({ icon, label, value }) {
  const { hasLargeText } = usePageLayout();
  return (
    <View accessible className="flex-row items-center gap-3.5 px-4 py-3.5">
      {!hasLargeText && <IconBadge icon={icon} />}
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <AppText color="textMuted">{label}</AppText>
        <AppText weight="bold">{value}</AppText>
      </View>
    </View>
  );
}
