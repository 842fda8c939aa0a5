import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Page } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { SaveFailedText } from '../../components/SaveFailedText';

/**
 * A page with a Save button, which asks before it discards changes. `isSaved` is null until a
 * write is attempted; true closes the page, and false shows "Could not save".
 */
export function EditorPage({ title, hasChanges, canSave = true, isSaved, onSave, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const shouldClose = isSaved === true || isDiscarded;

  usePreventRemove(hasChanges && !shouldClose, () => {
    Keyboard.dismiss();
    setIsConfirmingDiscard(true);
  });

  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [navigation, shouldClose]);

  return (
    <Page
      header={<PageHeader title={title} onBack={navigation.goBack} />}
      footer={
        <>
          {isSaved === false && <SaveFailedText />}
          <Button label={t('common.save')} disabled={!canSave} onPress={onSave} />
        </>
      }
    >
      {children}
      {isConfirmingDiscard && !shouldClose && (
        <ConfirmSheet
          title={t('discard.title')}
          message={t('discard.message')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.cancel')}
          onConfirm={() => setIsDiscarded(true)}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Page>
  );
}
