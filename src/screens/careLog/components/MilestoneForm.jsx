import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../../../domain/milestones';
import { countCharacters } from '../../../domain/text';
import { formatAgeOnDate } from '../../../localization/formatValue';
import { selectChildProfile } from '../../../store/recordsSlice';

/** A blank title is an error only once `hasSubmitted`, so that a new form opens without one. */
export function MilestoneForm({ draft, validation, hasSubmitted, titleRef, onChange }) {
  const { t } = useTranslation();
  const age = formatAgeOnDate(useSelector(selectChildProfile)?.birthday, draft.date);

  function getTitleError() {
    if (validation.isTitleTooLong) {
      return t('common.tooLong', { count: MAX_TITLE_LENGTH });
    }
    return hasSubmitted && validation.isTitleBlank ? t('milestones.titleBlank') : null;
  }

  return (
    <View className="gap-4">
      <TextField
        ref={titleRef}
        label={t('milestones.title')}
        placeholder={t('milestones.titlePlaceholder')}
        error={getTitleError()}
        value={draft.title}
        onChangeText={title => onChange({ ...draft, title })}
        enterKeyHint="done"
      />
      <DateField
        label={t('milestones.date')}
        hint={age && t('milestones.ageOnDate', { age })}
        error={validation.isDateInFuture && t('milestones.dateInFuture')}
        value={draft.date}
        onChange={date => onChange({ ...draft, date })}
      />
      <TextField
        label={t('milestones.note')}
        placeholder={t('milestones.notePlaceholder')}
        counter={t('milestones.noteCounter', {
          length: countCharacters(draft.note),
          maxLength: MAX_NOTE_LENGTH,
        })}
        error={validation.isNoteTooLong && t('common.tooLong', { count: MAX_NOTE_LENGTH })}
        value={draft.note}
        onChangeText={note => onChange({ ...draft, note })}
        multiline
        textAlignVertical="top"
        className="h-36"
      />
    </View>
  );
}
