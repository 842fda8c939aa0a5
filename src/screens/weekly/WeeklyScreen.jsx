import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { WhaleBadge } from '../../components/art/WhaleBadge';
import { EmptyState } from '../../components/EmptyState';
import { TabPage } from '../../components/TabPage';
import { TabTitle } from '../../components/TabTitle';
import { getWeekStart, hasSessionBefore, summarizeWeek } from '../../domain/week';
import { useNow } from '../../hooks/useNow';
import { usePageLayout } from '../../hooks/usePageLayout';
import { selectSessions } from '../../store/recordsSlice';
import { TopScreenCard } from './components/TopScreenCard';
import { WeekChart } from './components/WeekChart';
import { WeekFigures } from './components/WeekFigures';
import { WeekStepper } from './components/WeekStepper';

export function WeeklyScreen() {
  const { t } = useTranslation();
  const { emptyArtSize } = usePageLayout();
  const sessions = useSelector(selectSessions);
  const now = useNow();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const weekStart = getWeekStart(now, weeksAgo);
  const week = useMemo(() => summarizeWeek(sessions, weekStart), [sessions, weekStart]);

  return (
    <TabPage>
      <TabTitle title={t('tabs.Weekly')} />
      <WeekStepper
        weekStart={weekStart}
        weeksAgo={weeksAgo}
        now={now}
        hasEarlierWeek={hasSessionBefore(sessions, weekStart)}
        onChange={setWeeksAgo}
      />
      {week.sessionCount === 0 ? (
        <EmptyState
          art={<WhaleBadge isAsleep size={emptyArtSize} />}
          title={t('weekly.emptyTitle')}
          message={t('weekly.emptyMessage')}
        />
      ) : (
        <>
          <WeekChart days={week.days} now={now} />
          <WeekFigures week={week} isCurrentWeek={weeksAgo === 0} />
          <TopScreenCard
            screenKey={week.topScreen.screenKey}
            countedMs={week.topScreen.countedMs}
          />
        </>
      )}
    </TabPage>
  );
}
