import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { WhaleBadge } from '../../components/art/WhaleBadge';
import { usePageLayout } from '../../hooks/usePageLayout';
import { saveChildProfile } from '../../store/childProfile';
import { ChildForm } from '../shared/ChildForm';
import { EditorPage } from '../shared/EditorPage';
import { useChildDraft } from '../shared/useChildDraft';

export function EditChildScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isShort } = usePageLayout();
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
      {!isShort && (
        <View className="py-3">
          <WhaleBadge size={120} />
        </View>
      )}
      <ChildForm child={child} validation={validation} onChange={setChild} />
    </EditorPage>
  );
}
