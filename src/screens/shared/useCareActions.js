import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showSaveFailedToast, showToast } from '../../components/toast/showToast';
import {
  deleteCareEvent,
  saveCareEvent,
  saveCareTap,
  undoCareChange,
} from '../../store/careEvents';

/**
 * Returns the care log's actions, each of which shows a toast with Undo. `updateEvent` and
 * `deleteEvent` return whether they saved, since their sheet would cover a failure's toast.
 */
export function useCareActions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function undoChange(change) {
    if (!dispatch(undoCareChange(change))) {
      showSaveFailedToast(() => undoChange(change));
    }
  }

  function offerUndo(change) {
    showToast(t(`care.toasts.${change.event.type}.${change.outcome}`), () => undoChange(change));
  }

  function logTap(type) {
    const tap = dispatch(saveCareTap(type));
    if (tap.isSaved) {
      offerUndo(tap);
    } else {
      showSaveFailedToast();
    }
  }

  function updateEvent(event, previousEvent) {
    const isSaved = dispatch(saveCareEvent(event));
    if (isSaved) {
      offerUndo({ outcome: 'updated', event, previousEvent });
    }
    return isSaved;
  }

  function deleteEvent(event) {
    const isSaved = dispatch(deleteCareEvent(event.id));
    if (isSaved) {
      offerUndo({ outcome: 'deleted', event, previousEvent: event });
    }
    return isSaved;
  }

  return { logTap, updateEvent, deleteEvent };
}
