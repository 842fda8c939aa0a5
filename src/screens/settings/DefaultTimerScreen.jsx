import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectSettings } from '../../store/recordsSlice';
import { saveSettings } from '../../store/settings';
import { EditorPage } from '../shared/EditorPage';
import { TimerCard } from '../shared/TimerCard';
import { SettingHint } from './components/SettingHint';

export function DefaultTimerScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { defaultTimerMin } = useSelector(selectSettings);
  const [minutes, setMinutes] = useState(defaultTimerMin);
  const [isSaved, setIsSaved] = useState(null);

  return (
    <EditorPage
      title={t('settings.defaultTimer')}
      hasChanges={minutes !== defaultTimerMin}
      canSave={minutes !== null}
      isSaved={isSaved}
      onSave={() => setIsSaved(dispatch(saveSettings({ defaultTimerMin: minutes })))}
    >
      <TimerCard minutes={minutes} onChange={setMinutes} />
      <SettingHint message={t('settings.defaultTimerHint')} />
    </EditorPage>
  );
}
