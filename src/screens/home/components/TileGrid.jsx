import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { PLAY_SCREENS } from '../../../domain/playScreens';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { SceneCard } from '../../shared/SceneCard';

const TILE_GAP = 10;
const THREE_COLUMN_WIDTH = 560;
const ART_HEIGHT_RATIOS_BY_COLUMN_COUNT = { 2: 0.6, 3: 0.65 };
const FULL_WIDTH_ART_HEIGHT_RATIO = 0.37;

function getColumnCount(width, hasLargeText) {
  if (hasLargeText) {
    return 1;
  }
  return width >= THREE_COLUMN_WIDTH ? 3 : 2;
}

function Tile({ screenKey, width, artHeight }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable style={{ width }} onPress={() => navigation.navigate('SessionSetup', { screenKey })}>
      <SceneCard screenKey={screenKey} artHeight={artHeight} className="grow">
        <AppText weight="bold" className="px-3.5 py-2">
          {t(`playScreens.${screenKey}.name`)}
        </AppText>
      </SceneCard>
    </Touchable>
  );
}

/** The play screens of `ageGroup`. The first spans two columns if that fills the last row. */
export const TileGrid = memo(function TileGridContent({ ageGroup, width }) {
  const { hasLargeText } = usePageLayout();
  const playScreens = PLAY_SCREENS.filter(({ group }) => group === ageGroup);
  const columnCount = getColumnCount(width, hasLargeText);
  const columnWidth = Math.floor((width - TILE_GAP * (columnCount - 1)) / columnCount);
  const hasWideTile = columnCount > 1 && playScreens.length % columnCount === columnCount - 1;

  return (
    <View className="flex-row flex-wrap" style={{ gap: TILE_GAP }}>
      {playScreens.map(({ key }, index) => {
        const isWide = hasWideTile && index === 0;
        const isFullWidth = columnCount === (isWide ? 2 : 1);
        const artHeight = isFullWidth
          ? width * FULL_WIDTH_ART_HEIGHT_RATIO
          : columnWidth * ART_HEIGHT_RATIOS_BY_COLUMN_COUNT[columnCount];
        return (
          <Tile
            key={key}
            screenKey={key}
            width={isWide ? 2 * columnWidth + TILE_GAP : columnWidth}
            artHeight={Math.round(artHeight)}
          />
        );
      })}
    </View>
  );
});
