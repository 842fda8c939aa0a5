import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { saveChildProfile } from '../../store/childProfile';
import { ChildForm } from '../shared/ChildForm';
import { EditorPage } from '../shared/EditorPage';
import { useChildDraft } from '../shared/useChildDraft';

export function EditChildScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { child, setChild, hasChanges, validation } = useChildDraft();
  const [isSaved, setIsSaved] = useState(null);

  return (
    <EditorPage
      title={t('settings.editChild')}
      hasChanges={hasChanges}
      canSave={validation.isValid}
      isSaved={isSaved}
      onSave={() => setIsSaved(dispatch(saveChildProfile(child)))}
    >
      <ChildForm child={child} validation={validation} onChange={setChild} />
    </EditorPage>
  );
}
