import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { selectSortedMilestones } from '../../../store/milestones';
import { selectChildProfile } from '../../../store/recordsSlice';
import { MilestoneCard } from './MilestoneCard';
import { MilestoneStar } from './MilestoneStar';

export function MilestoneList({ contentContainerStyle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { emptyArtSize } = usePageLayout();
  const milestones = useSelector(selectSortedMilestones);
  const birthday = useSelector(selectChildProfile)?.birthday;
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const openEditor = milestoneId => navigation.navigate('MilestoneEditor', { milestoneId });

  return (
    <FlatList
      ref={listRef}
      data={milestones}
      contentContainerStyle={contentContainerStyle}
      renderItem={({ item }) => (
        <MilestoneCard milestone={item} birthday={birthday} onPress={() => openEditor(item.id)} />
      )}
      ListHeaderComponent={
        <View className="pb-3">
          <Button
            variant="tinted"
            icon={faPlus}
            label={t('milestones.add')}
            onPress={() => openEditor()}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          art={<MilestoneStar size={emptyArtSize} />}
          title={t('milestones.emptyTitle')}
          message={t('milestones.emptyMessage')}
        />
      }
    />
  );
}
