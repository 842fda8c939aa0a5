import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faShapes } from '@fortawesome/free-solid-svg-icons/faShapes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { WhaleBadge } from '../../components/art/WhaleBadge';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { RowGroup } from '../../components/RowGroup';
import { SaveFailedText } from '../../components/SaveFailedText';
import { getCountedMs, getDayCountedMs } from '../../domain/session';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useNow } from '../../hooks/useNow';
import { usePageLayout } from '../../hooks/usePageLayout';
import { formatExactDuration, formatMinutes } from '../../localization/formatDuration';
import { selectSummary, summaryDismissed } from '../../store/launchSlice';
import { selectChildProfile, selectSessions } from '../../store/recordsSlice';
import { SummaryRow } from './components/SummaryRow';

export function SessionSummaryScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isShort } = usePageLayout();
  const { session, isSaved } = useSelector(selectSummary);
  const name = useSelector(selectChildProfile)?.name;
  const todayMs = getDayCountedMs(useSelector(selectSessions), useNow());
  const dismissSummary = () => dispatch(summaryDismissed());

  useBackHandler(dismissSummary);

  return (
    <Page
      footer={
        <>
          {!isSaved && <SaveFailedText />}
          <Button label={t('summary.backToHome')} onPress={dismissSummary} />
        </>
      }
    >
      <View className={isShort ? '' : 'pb-3 pt-6'}>
        <WhaleBadge isAsleep size={isShort ? 112 : 174} />
        <AppText role="heading" variant="display" className="pt-3 text-center">
          {formatExactDuration(getCountedMs(session))}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {name ? t('summary.subtitleWithName', { name }) : t('summary.subtitle')}
        </AppText>
      </View>
      <RowGroup>
        <SummaryRow
          icon={faShapes}
          label={t('summary.screen')}
          value={t(`playScreens.${session.screenKey}.name`)}
        />
        <SummaryRow
          icon={faFlagCheckered}
          label={t('summary.ended')}
          value={t(`summary.endReasons.${session.endReason}`)}
        />
        <SummaryRow
          icon={faChartSimple}
          label={t('summary.today')}
          value={formatMinutes(todayMs)}
        />
      </RowGroup>
    </Page>
  );
}
