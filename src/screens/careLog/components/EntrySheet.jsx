import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button } from '../../../components/Button';
import { IconBadge } from '../../../components/IconBadge';
import { SaveFailedText } from '../../../components/SaveFailedText';
import { Sheet } from '../../../components/Sheet';
import { isOpenNap, validateEventTimes } from '../../../domain/careEvents';
import { getElapsedMinutes } from '../../../domain/clockTime';
import { useNow } from '../../../hooks/useNow';
import { formatNapDuration } from '../../../localization/formatDuration';
import { CARE_ICONS } from '../../shared/careIcons';
import { useCareActions } from '../../shared/useCareActions';
import { InstantField } from './InstantField';

export function EntrySheet({ event, onClose }) {
  const { t } = useTranslation();
  const { updateEvent, deleteEvent } = useCareActions();
  const now = useNow();
  const [draft, setDraft] = useState(event);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const validation = validateEventTimes(draft, now);
  const hasEnd = draft.napEnd !== null;

  function getSubtitle() {
    if (isOpenNap(draft)) {
      return t('entryEditor.stillAsleep');
    }
    return hasEnd && validation.isValid
      ? formatNapDuration(getElapsedMinutes(draft.at, draft.napEnd))
      : null;
  }

  function getEndError() {
    if (validation.isEndInFuture) {
      return t('entryEditor.inFuture');
    }
    return validation.isEndBeforeStart ? t('entryEditor.endBeforeStart') : null;
  }

  function closeIfSaved(isSaved) {
    setHasSaveFailed(!isSaved);
    if (isSaved) {
      onClose();
    }
  }

  function saveDraft() {
    closeIfSaved(shallowEqual(draft, event) || updateEvent(draft, event));
  }

  return (
    <Sheet
      title={t(`entryEditor.titles.${event.type}`)}
      subtitle={getSubtitle()}
      badge={<IconBadge icon={CARE_ICONS[event.type]} color={event.type} />}
      onClose={onClose}
      footer={
        <>
          {hasSaveFailed && <SaveFailedText />}
          <Button label={t('common.save')} disabled={!validation.isValid} onPress={saveDraft} />
          <Button
            variant="dangerText"
            label={t('entryEditor.delete')}
            onPress={() => closeIfSaved(deleteEvent(event))}
          />
        </>
      }
    >
      <InstantField
        label={t(`entryEditor.startLabels.${event.type}`)}
        error={validation.isStartInFuture && t('entryEditor.inFuture')}
        instant={draft.at}
        now={now}
        onChange={at => setDraft({ ...draft, at })}
      />
      {hasEnd && (
        <InstantField
          label={t('entryEditor.endLabel')}
          error={getEndError()}
          instant={draft.napEnd}
          now={now}
          onChange={napEnd => setDraft({ ...draft, napEnd })}
        />
      )}
      {isOpenNap(draft) && (
        <Button
          isCompact
          variant="tinted"
          icon={faPlus}
          label={t('entryEditor.addEnd')}
          onPress={() => setDraft({ ...draft, napEnd: Date.now() })}
        />
      )}
    </Sheet>
  );
}
