import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { PinPad } from '../../components/pinPad/PinPad';
import { getLockoutRemainingMs, isLockoutAheadOfClock } from '../../domain/lockout';
import { SECOND_MS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { formatCountdown } from '../../localization/formatDuration';
import { selectSecurity } from '../../store/recordsSlice';
import { restartLockout, verifyPin } from '../../store/security';

function useLockoutRemainingMs() {
  const dispatch = useDispatch();
  const security = useSelector(selectSecurity);
  const now = useNow(SECOND_MS);
  const isAheadOfClock = isLockoutAheadOfClock(security, now);

  useEffect(() => {
    if (isAheadOfClock) {
      dispatch(restartLockout());
    }
  }, [dispatch, isAheadOfClock]);

  return getLockoutRemainingMs(security, now);
}

/** A `PinPad` that checks the stored PIN, shows the lockout, and calls `onVerified` on a match. */
export function PinVerification({ title, hint, onVerified, onDismiss }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const lockoutRemainingMs = useLockoutRemainingMs();
  const isBlocked = lockoutRemainingMs > 0;

  async function submitPin(pin) {
    const isCorrect = await dispatch(verifyPin(pin));
    if (!isCorrect) {
      return t('pin.wrong');
    }
    onVerified();
    return null;
  }

  return (
    <PinPad
      title={isBlocked ? t('pin.blockedTitle') : title}
      hint={hint}
      blockedMessage={
        isBlocked && t('pin.blockedCountdown', { countdown: formatCountdown(lockoutRemainingMs) })
      }
      onSubmit={submitPin}
      onDismiss={onDismiss}
    />
  );
}
