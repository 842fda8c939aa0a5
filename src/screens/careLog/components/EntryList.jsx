import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { useSelector } from 'react-redux';
import { WhaleBadge } from '../../../components/art/WhaleBadge';
import { EmptyState } from '../../../components/EmptyState';
import { useServices } from '../../../context/ServicesContext';
import { DAYS_PER_PAGE, groupEventsByDay } from '../../../domain/careDays';
import { useNow } from '../../../hooks/useNow';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { selectCareEvents } from '../../../store/recordsSlice';
import { DayHeader } from './DayHeader';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';

const MOUNTED_VIEWPORT_COUNT = 5;

function createSection({ dayStart, events, counts }) {
  return { key: String(dayStart), data: events, dayStart, counts };
}

export function EntryList({ contentContainerStyle }) {
  const { t } = useTranslation();
  const { uses24HourClock } = useServices();
  const { emptyArtSize } = usePageLayout();
  const events = useSelector(selectCareEvents);
  const now = useNow();
  const [dayCount, setDayCount] = useState(DAYS_PER_PAGE);
  const [editedEvent, setEditedEvent] = useState(null);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const is24Hour = uses24HourClock();
  const sections = useMemo(
    () => groupEventsByDay(events, dayCount).map(createSection),
    [events, dayCount],
  );

  return (
    <>
      <SectionList
        ref={listRef}
        sections={sections}
        contentContainerStyle={contentContainerStyle}
        stickySectionHeadersEnabled={false}
        windowSize={MOUNTED_VIEWPORT_COUNT}
        onEndReached={() => setDayCount(sections.length + DAYS_PER_PAGE)}
        renderSectionHeader={({ section }) => (
          <DayHeader dayStart={section.dayStart} counts={section.counts} now={now} />
        )}
        renderItem={({ item, index, section }) => (
          <EntryRow
            event={item}
            is24Hour={is24Hour}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onEdit={setEditedEvent}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            art={<WhaleBadge size={emptyArtSize} />}
            title={t('careLog.emptyTitle')}
            message={t('careLog.emptyMessage')}
          />
        }
      />
      {editedEvent && <EntrySheet event={editedEvent} onClose={() => setEditedEvent(null)} />}
    </>
  );
}
