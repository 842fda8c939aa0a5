import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../domain/pin';
import { usePageLayout } from '../../hooks/usePageLayout';
import { Keypad } from './Keypad';
import { PinDots } from './PinDots';
import { PinPrompt } from './PinPrompt';
import { useIdleTimeout } from './useIdleTimeout';
import { useShake } from './useShake';

/**
 * Collects a PIN for `onSubmit`, which may be async. If that returns an error message, the pad
 * shakes, clears and shows it. `blockedMessage` disables the keys. The optional `onDismiss` is
 * called on a seventh digit and after 10 s without a key press.
 */
export function PinPad({ title, hint, blockedMessage, onSubmit, onDismiss }) {
  const { t } = useTranslation();
  const { contentWidth, isShort } = usePageLayout();
  const [pin, setPin] = useState('');
  const [error, setError] = useState(null);
  const [isChecking, setIsChecking] = useState(false);
  const isSubmittingRef = useRef(false);
  const { shakeStyle, startShake } = useShake();
  const restartIdleTimeout = useIdleTimeout({ isPaused: isChecking, onTimeout: onDismiss });

  function changePin(nextPin) {
    restartIdleTimeout();
    setError(null);
    setPin(nextPin);
  }

  function handleDigit(digit) {
    if (pin.length < MAX_PIN_LENGTH) {
      changePin(pin + digit);
    } else {
      onDismiss?.();
    }
  }

  async function handleConfirm() {
    // A second press can arrive before the render that disables the keys.
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setIsChecking(true);
    const submitError = await onSubmit(pin);
    isSubmittingRef.current = false;
    setIsChecking(false);
    if (submitError) {
      setPin('');
      setError(submitError);
      startShake();
    }
  }

  return (
    <Animated.View style={shakeStyle}>
      <View className={`items-center ${isShort ? 'gap-3' : 'gap-6'}`}>
        <PinPrompt
          key={contentWidth}
          title={title}
          hint={isChecking ? t('pin.checking') : hint}
          error={error}
          blockedMessage={blockedMessage}
        />
        <PinDots digitCount={pin.length} />
        <Keypad
          isDisabled={isChecking || Boolean(blockedMessage)}
          canConfirm={pin.length >= MIN_PIN_LENGTH}
          onDigit={handleDigit}
          onDelete={() => changePin(pin.slice(0, -1))}
          onConfirm={handleConfirm}
        />
      </View>
    </Animated.View>
  );
}
