import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';

export function SummaryRow({ icon, label, value }) {
  return (
    <View accessible className="flex-row items-center gap-3.5 px-4 py-3.5">
      <IconBadge icon={icon} />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <AppText color="textMuted">{label}</AppText>
        <AppText weight="bold">{value}</AppText>
      </View>
    </View>
  );
}
