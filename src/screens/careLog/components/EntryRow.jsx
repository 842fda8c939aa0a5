import { isSameDay } from 'date-fns/isSameDay';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSlice } from '../../../components/CardSlice';
import { isOpenNap } from '../../../domain/careEvents';
import { getElapsedMinutes } from '../../../domain/clockTime';
import { formatMonthDay, formatTime, formatTimeRange } from '../../../localization/formatDate';
import { formatNapDuration } from '../../../localization/formatDuration';
import { EntryButton } from './EntryButton';
import { OpenNapEntry } from './OpenNapEntry';

function InstantEntry({ event: { type, at }, is24Hour, onPress }) {
  const { t } = useTranslation();
  return (
    <EntryButton
      type={type}
      title={t(`care.types.${type}`)}
      time={formatTime(at, is24Hour)}
      onPress={onPress}
    />
  );
}

function EndedNapEntry({ event: { at, napEnd }, is24Hour, onPress }) {
  const { t } = useTranslation();
  return (
    <EntryButton
      type="nap"
      title={t('care.types.nap')}
      detail={formatNapDuration(getElapsedMinutes(at, napEnd))}
      time={formatTimeRange(at, napEnd, is24Hour)}
      timeDetail={!isSameDay(at, napEnd) && t('careLog.endedOn', { day: formatMonthDay(napEnd) })}
      onPress={onPress}
    />
  );
}

function getEntryComponent(event) {
  if (event.type !== 'nap') {
    return InstantEntry;
  }
  return isOpenNap(event) ? OpenNapEntry : EndedNapEntry;
}

export const EntryRow = memo(function EntryRowContent({
  event,
  is24Hour,
  isFirst,
  isLast,
  onEdit,
}) {
  const Entry = getEntryComponent(event);
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <Entry event={event} is24Hour={is24Hour} onPress={() => onEdit(event)} />
    </CardSlice>
  );
});
