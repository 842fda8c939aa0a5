import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { PLAY_SCREENS } from '../../../domain/playScreens';
import { SCENES } from '../../../scenes/registry';
import { SceneCard } from '../../shared/SceneCard';

const TILE_GAP = 10;
const THREE_COLUMN_WIDTH = 560;
const ART_HEIGHT_RATIO = 0.6;
const WIDE_ART_HEIGHT_RATIO = 0.76;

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
  const playScreens = PLAY_SCREENS.filter(({ key, group }) => group === ageGroup && key in SCENES);
  const columnCount = width >= THREE_COLUMN_WIDTH ? 3 : 2;
  const columnWidth = Math.floor((width - TILE_GAP * (columnCount - 1)) / columnCount);
  const hasWideTile = playScreens.length % columnCount === columnCount - 1;

  return (
    <View className="flex-row flex-wrap" style={{ gap: TILE_GAP }}>
      {playScreens.map(({ key }, index) => {
        const isWide = hasWideTile && index === 0;
        const heightRatio = isWide && columnCount === 2 ? WIDE_ART_HEIGHT_RATIO : ART_HEIGHT_RATIO;
        return (
          <Tile
            key={key}
            screenKey={key}
            width={isWide ? 2 * columnWidth + TILE_GAP : columnWidth}
            artHeight={Math.round(columnWidth * heightRatio)}
          />
        );
      })}
    </View>
  );
});
