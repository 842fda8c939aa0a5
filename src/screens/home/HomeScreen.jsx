import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabPage } from '../../components/TabPage';
import { showSaveFailedToast } from '../../components/toast/showToast';
import { AGE_GROUPS } from '../../domain/playScreens';
import { useNow } from '../../hooks/useNow';
import { usePageLayout } from '../../hooks/usePageLayout';
import { chooseAgeGroup, selectAgeGroup } from '../../store/settings';
import { HomeHeader } from './components/HomeHeader';
import { QuickBar } from './components/QuickBar';
import { TileGrid } from './components/TileGrid';

const MAX_HOME_WIDTH = 860;

export function HomeScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { contentWidth } = usePageLayout(MAX_HOME_WIDTH);
  const now = useNow();
  const ageGroup = useSelector(state => selectAgeGroup(state, now));

  const groupOptions = AGE_GROUPS.map(group => ({
    value: group,
    label: t(`home.groups.${group}.name`),
    detail: t(`home.groups.${group}.ages`),
  }));

  function changeAgeGroup(group) {
    if (!dispatch(chooseAgeGroup(group))) {
      showSaveFailedToast();
    }
  }

  return (
    <TabPage maxWidth={MAX_HOME_WIDTH}>
      <HomeHeader now={now} />
      <QuickBar />
      <SegmentedControl options={groupOptions} value={ageGroup} onChange={changeAgeGroup} />
      <TileGrid ageGroup={ageGroup} width={contentWidth} />
    </TabPage>
  );
}
