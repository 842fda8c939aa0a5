import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectSettings } from '../../store/recordsSlice';
import { saveDefaultVolumeCeiling } from '../../store/settings';
import { EditorPage } from '../shared/EditorPage';
import { VolumeCeilingCard } from '../shared/VolumeCeilingCard';
import { SettingHint } from './components/SettingHint';

export function DefaultVolumeScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { defaultVolumeCeiling } = useSelector(selectSettings);
  const [ceiling, setCeiling] = useState(defaultVolumeCeiling);
  const [isSaved, setIsSaved] = useState(null);

  return (
    <EditorPage
      title={t('settings.defaultVolume')}
      hasChanges={ceiling !== defaultVolumeCeiling}
      isSaved={isSaved}
      onSave={() => setIsSaved(dispatch(saveDefaultVolumeCeiling(ceiling)))}
    >
      <VolumeCeilingCard ceiling={ceiling} onChange={setCeiling} />
      <SettingHint message={t('settings.defaultVolumeHint')} />
    </EditorPage>
  );
}
