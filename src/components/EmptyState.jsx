import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';

export function EmptyState({ art, title, message }) {
  return (
    <Card className="items-center gap-5 px-5 py-9">
      {art}
      <View accessible className="gap-1">
        <AppText variant="heading" className="text-center">
          {title}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {message}
        </AppText>
      </View>
    </Card>
  );
}
