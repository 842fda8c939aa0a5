import Toast from 'react-native-toast-message';
import { i18n } from '../../localization/i18n';

/** Shows `message`, with an Undo button if `onUndo` is given. */
export function showToast(message, onUndo) {
  Toast.show({ type: 'success', text1: message, props: { onUndo } });
}

/** Shows "Could not save". After a failed Undo, pass `onUndo` to offer it again. */
export function showSaveFailedToast(onUndo) {
  Toast.show({ type: 'error', text1: i18n.t('common.saveFailed'), props: { onUndo } });
}

export function hideToast() {
  Toast.hide();
}
