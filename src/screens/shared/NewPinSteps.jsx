import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PinPad } from '../../components/pinPad/PinPad';
import { SaveFailedText } from '../../components/SaveFailedText';
import { StepHeader } from '../../components/StepHeader';
import { useServices } from '../../context/ServicesContext';

export const NEW_PIN_STEP_COUNT = 3;

/**
 * Steps 2 and 3 of First run and of Change PIN: create a PIN, then confirm it.
 * `onConfirmed(pin)` resolves to whether it saved.
 */
export function NewPinSteps({ title, onBack, onConfirmed }) {
  const { t } = useTranslation();
  const { platform } = useServices();
  const [newPin, setNewPin] = useState(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isConfirming = newPin !== null;

  function returnToCreateStep() {
    setNewPin(null);
    setHasSaveFailed(false);
  }

  async function confirmPin(pin) {
    if (pin !== newPin) {
      return t('pin.mismatch');
    }
    const isSaved = await onConfirmed(pin);
    setHasSaveFailed(!isSaved);
    return null;
  }

  return (
    <Page
      header={
        <StepHeader
          step={isConfirming ? 3 : 2}
          stepCount={NEW_PIN_STEP_COUNT}
          onBack={isConfirming ? returnToCreateStep : onBack}
        />
      }
      footer={
        <>
          {hasSaveFailed && <SaveFailedText />}
          <Notice
            color="feed"
            art={<Icon icon={faKey} size={20} color="feed" />}
            message={t('pin.forgotten', { context: platform })}
          />
        </>
      }
    >
      {isConfirming ? (
        <PinPad
          key="confirm"
          title={t('pin.confirmTitle')}
          hint={t('pin.confirmHint')}
          onSubmit={confirmPin}
        />
      ) : (
        <PinPad key="create" title={title} hint={t('pin.createHint')} onSubmit={setNewPin} />
      )}
    </Page>
  );
}
