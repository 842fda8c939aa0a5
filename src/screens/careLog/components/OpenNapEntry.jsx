import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { getElapsedMinutes } from '../../../domain/clockTime';
import { useNow } from '../../../hooks/useNow';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { formatTime } from '../../../localization/formatDate';
import { formatNapDuration } from '../../../localization/formatDuration';
import { joinDetails } from '../../../localization/formatValue';
import { useCareActions } from '../../shared/useCareActions';
import { EntryButton } from './EntryButton';

const END_BUTTON_WIDTH = 92;

export function OpenNapEntry({ event, is24Hour, onPress }) {
  const { t } = useTranslation();
  const { isNarrow } = usePageLayout();
  const { logTap } = useCareActions();
  const duration = formatNapDuration(getElapsedMinutes(event.at, useNow()));

  // The buttons are siblings, because a screen reader can't reach a button inside another.
  return (
    <View className="justify-center py-0.5">
      <EntryButton
        type="nap"
        title={t('careLog.napping')}
        detail={joinDetails([formatTime(event.at, is24Hour), duration])}
        reservedWidth={isNarrow ? 0 : END_BUTTON_WIDTH}
        onPress={onPress}
      />
      <View className={isNarrow ? 'px-4 pb-2.5' : 'absolute right-10'}>
        <Button isCompact variant="nap" label={t('care.endNap')} onPress={() => logTap('nap')} />
      </View>
    </View>
  );
}
