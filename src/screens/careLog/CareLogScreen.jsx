import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabTitle } from '../../components/TabTitle';
import { usePageLayout } from '../../hooks/usePageLayout';
import { EntryList } from './components/EntryList';
import { MilestoneList } from './components/MilestoneList';

const LISTS_BY_TAB = { entries: EntryList, milestones: MilestoneList };
const LIST_PADDING_TOP = 6;

export function CareLogScreen() {
  const { t } = useTranslation();
  const { paddingHorizontal, paddingTop, tabBarClearance } = usePageLayout();
  const [selectedTab, setSelectedTab] = useState('entries');
  const List = LISTS_BY_TAB[selectedTab];

  const tabOptions = Object.keys(LISTS_BY_TAB).map(tab => ({
    value: tab,
    label: t(`careLog.tabs.${tab}`),
  }));

  return (
    <View className="flex-1 bg-background" style={{ paddingTop }}>
      <View className="gap-3 pb-1.5" style={{ paddingHorizontal }}>
        <TabTitle title={t('tabs.CareLog')} />
        <SegmentedControl options={tabOptions} value={selectedTab} onChange={setSelectedTab} />
      </View>
      <List
        contentContainerStyle={{
          paddingHorizontal,
          paddingTop: LIST_PADDING_TOP,
          paddingBottom: tabBarClearance,
        }}
      />
    </View>
  );
}
