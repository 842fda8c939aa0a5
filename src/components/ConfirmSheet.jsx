import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { SaveFailedText } from './SaveFailedText';
import { Sheet } from './Sheet';

// The red button can appear under the second tap of a double tap that opened the sheet.
const CONFIRM_DELAY_MS = 500;

/** Asks before a destructive action. `children` go between `message` and the buttons. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  hasSaveFailed = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const [canConfirm, setCanConfirm] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setCanConfirm(true), CONFIRM_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Sheet
      title={title}
      badge={<IconBadge icon={faTrashCan} color="danger" />}
      onClose={onCancel}
      footer={
        <>
          {hasSaveFailed && <SaveFailedText />}
          <Button
            variant="danger"
            label={confirmLabel}
            disabled={!canConfirm}
            onPress={onConfirm}
          />
          <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </>
      }
    >
      <AppText color="textMuted">{message}</AppText>
      {children}
    </Sheet>
  );
}
