import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { getRemainingMs } from '../../../domain/session';
import { SECOND_MS } from '../../../domain/time';
import { useNow } from '../../../hooks/useNow';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { formatMinuteCount } from '../../../localization/formatDuration';
import { unlockSession } from '../../../store/session';
import { PinVerification } from '../../shared/PinVerification';

export function UnlockDialog({ session, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { paddingTop, paddingBottom } = usePageLayout();
  const remainingMs = getRemainingMs(session, useNow(SECOND_MS));
  const hint =
    remainingMs > 0
      ? t('play.timeLeft', { minutes: formatMinuteCount(remainingMs) })
      : t('play.timeOver');

  return (
    <View
      className="absolute inset-0 items-center justify-center bg-scrim/60 px-3"
      style={{ paddingTop, paddingBottom }}
    >
      <Card className="w-full max-w-[334px] shrink">
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 px-3 pb-4 pt-7">
          <PinVerification
            title={t('pin.enterTitle')}
            hint={hint}
            onVerified={() => dispatch(unlockSession())}
            onDismiss={onClose}
          />
          <Button isCompact variant="text" label={t('play.backToPlay')} onPress={onClose} />
        </ScrollView>
      </Card>
    </View>
  );
}
