import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { SaveFailedText } from './SaveFailedText';
import { Sheet } from './Sheet';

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
  return (
    <Sheet
      title={title}
      badge={<IconBadge icon={faTrashCan} color="danger" />}
      onClose={onCancel}
      footer={
        <>
          {hasSaveFailed && <SaveFailedText />}
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
          <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </>
      }
    >
      <AppText color="textMuted">{message}</AppText>
      {children}
    </Sheet>
  );
}
