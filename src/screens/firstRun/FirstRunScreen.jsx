import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { completeFirstRun } from '../../store/firstRun';
import { ChildForm } from '../shared/ChildForm';
import { NewPinSteps } from '../shared/NewPinSteps';
import { useChildDraft } from '../shared/useChildDraft';
import { Welcome } from './components/Welcome';

export function FirstRunScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { child, setChild, validation } = useChildDraft();
  const [isPinStep, setIsPinStep] = useState(false);

  async function saveFirstRun(pin) {
    const reduceMotion = await AccessibilityInfo.isReduceMotionEnabled();
    return dispatch(completeFirstRun({ child, pin, reduceMotion }));
  }

  if (isPinStep) {
    return (
      <NewPinSteps
        title={t('firstRun.createPin')}
        onBack={() => setIsPinStep(false)}
        onConfirmed={saveFirstRun}
      />
    );
  }
  return (
    <Page
      footer={
        <Button
          label={t('common.continue')}
          disabled={!validation.isValid}
          onPress={() => setIsPinStep(true)}
        />
      }
    >
      <Welcome />
      <ChildForm child={child} validation={validation} onChange={setChild} />
    </Page>
  );
}
