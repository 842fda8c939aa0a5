import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Page } from '../../components/Page';
import { StepHeader } from '../../components/StepHeader';
import { showToast } from '../../components/toast/showToast';
import { savePin } from '../../store/security';
import { NEW_PIN_STEP_COUNT, NewPinSteps } from '../shared/NewPinSteps';
import { PinVerification } from '../shared/PinVerification';

export function ChangePinScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isVerified, setIsVerified] = useState(false);

  async function saveNewPin(pin) {
    const isSaved = await dispatch(savePin(pin));
    if (isSaved) {
      navigation.goBack();
      showToast(t('changePin.changed'));
    }
    return isSaved;
  }

  if (isVerified) {
    return (
      <NewPinSteps
        title={t('changePin.newTitle')}
        onBack={navigation.goBack}
        onConfirmed={saveNewPin}
      />
    );
  }
  return (
    <Page
      header={<StepHeader step={1} stepCount={NEW_PIN_STEP_COUNT} onBack={navigation.goBack} />}
    >
      <PinVerification
        title={t('changePin.currentTitle')}
        hint={t('changePin.currentHint')}
        onVerified={() => setIsVerified(true)}
      />
    </Page>
  );
}
