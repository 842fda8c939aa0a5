import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { WhaleBadge } from '../../components/art/WhaleBadge';
import { usePageLayout } from '../../hooks/usePageLayout';
import { saveChildProfile } from '../../store/childProfile';
import { selectChildProfile } from '../../store/recordsSlice';
import { ChildForm } from '../shared/ChildForm';
import { EditorPage } from '../shared/EditorPage';
import { useChildDraft } from '../shared/useChildDraft';

export function EditChildScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isShort } = usePageLayout();
  const storedName = useSelector(selectChildProfile)?.name ?? t('child.defaultName');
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
      <View className="gap-2 pb-1">
        {!isShort && <WhaleBadge size={104} />}
        <AppText variant="subtitle" className="text-center">
          {storedName}
        </AppText>
      </View>
      <ChildForm child={child} validation={validation} onChange={setChild} />
    </EditorPage>
  );
}
