import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { SaveFailedText } from '../../components/SaveFailedText';
import { getPlayScreen } from '../../domain/playScreens';
import { selectSettings } from '../../store/recordsSlice';
import { startSession } from '../../store/session';
import { TimerCard } from '../shared/TimerCard';
import { VolumeCeilingCard } from '../shared/VolumeCeilingCard';
import { PinningLink } from './components/PinningLink';
import { SceneBanner } from './components/SceneBanner';
import { UnlockHint } from './components/UnlockHint';

export function SessionSetupScreen({ navigation, route }) {
  const { screenKey } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const [plannedMin, setPlannedMin] = useState(settings.defaultTimerMin);
  const [volumeCeiling, setVolumeCeiling] = useState(settings.lastVolumeCeiling);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function handleStart() {
    Keyboard.dismiss();
    setHasSaveFailed(!dispatch(startSession({ screenKey, plannedMin, volumeCeiling })));
  }

  return (
    <Page
      header={<PageHeader title={t('setup.title')} onBack={navigation.goBack} />}
      footer={
        <>
          <UnlockHint />
          {hasSaveFailed && <SaveFailedText />}
          <Button
            icon={faLock}
            label={t('setup.start')}
            disabled={plannedMin === null}
            onPress={handleStart}
          />
        </>
      }
    >
      <SceneBanner screenKey={screenKey} />
      <TimerCard minutes={plannedMin} onChange={setPlannedMin} />
      <VolumeCeilingCard
        ceiling={volumeCeiling}
        usesSound={getPlayScreen(screenKey).usesSound}
        onChange={setVolumeCeiling}
      />
      <PinningLink onPress={() => navigation.navigate('PinningHelp')} />
    </Page>
  );
}
