import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { validateMilestone } from '../../domain/milestones';
import { formatIsoDate } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { deleteMilestone, saveMilestone, selectMilestoneById } from '../../store/milestones';
import { EditorPage } from '../shared/EditorPage';
import { MilestoneForm } from './components/MilestoneForm';

/** Edits the milestone `route.params.milestoneId`, or a new one if that is undefined. */
export function MilestoneEditorScreen({ route }) {
  const { milestoneId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const now = useNow();
  const milestone = useSelector(state => selectMilestoneById(state, milestoneId));
  const [initialDraft] = useState({
    id: milestoneId ?? nanoid(),
    title: milestone?.title ?? '',
    date: milestone?.date ?? formatIsoDate(now),
    note: milestone?.note ?? '',
  });
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isSaved, setIsSaved] = useState(null);
  const titleRef = useRef(null);
  const validation = validateMilestone(draft, now);

  function saveDraft() {
    setHasSubmitted(true);
    if (validation.isTitleBlank) {
      titleRef.current.focus();
      return;
    }
    setIsSaved(dispatch(saveMilestone(draft)));
  }

  function openDeleteSheet() {
    Keyboard.dismiss();
    setIsConfirmingDelete(true);
  }

  function confirmDelete() {
    setIsConfirmingDelete(false);
    setIsSaved(dispatch(deleteMilestone(milestoneId)));
  }

  return (
    <EditorPage
      title={milestoneId ? t('milestones.editTitle') : t('milestones.newTitle')}
      hasChanges={!shallowEqual(draft, initialDraft)}
      canSave={
        !validation.isTitleTooLong && !validation.isDateInFuture && !validation.isNoteTooLong
      }
      isSaved={isSaved}
      onSave={saveDraft}
    >
      <MilestoneForm
        draft={draft}
        validation={validation}
        hasSubmitted={hasSubmitted}
        titleRef={titleRef}
        onChange={setDraft}
      />
      {milestoneId && (
        <Button variant="dangerText" label={t('milestones.delete')} onPress={openDeleteSheet} />
      )}
      {isConfirmingDelete && (
        <ConfirmSheet
          title={t('milestones.deleteTitle')}
          message={t('milestones.deleteMessage', { title: initialDraft.title })}
          confirmLabel={t('milestones.deleteConfirm')}
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </EditorPage>
  );
}
