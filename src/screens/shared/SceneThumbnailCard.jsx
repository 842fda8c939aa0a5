import { View } from 'react-native';
import { Card } from '../../components/Card';
import { usePageLayout } from '../../hooks/usePageLayout';
import { SceneArt } from './SceneArt';

/** A card with a play screen's art beside `children`, or above them with large text. */
export function SceneThumbnailCard({ screenKey, children }) {
  const { hasLargeText } = usePageLayout();
  return (
    <Card
      accessible
      className={`gap-3.5 p-3.5 ${hasLargeText ? 'flex-col' : 'flex-row items-center'}`}
    >
      <SceneArt
        screenKey={screenKey}
        className={`rounded-[14px] ${hasLargeText ? 'aspect-[5/2]' : 'aspect-[8/5] w-[36%] max-w-40'}`}
      />
      <View className="shrink">{children}</View>
    </Card>
  );
}
