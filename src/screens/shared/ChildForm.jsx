import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { MAX_NAME_LENGTH } from '../../domain/childProfile';

export function ChildForm({ child, validation, onChange }) {
  const { t } = useTranslation();
  const changeBirthday = birthday => onChange({ ...child, birthday });

  return (
    <View className="gap-4">
      <TextField
        label={t('child.name')}
        placeholder={t('child.namePlaceholder')}
        error={validation.isNameTooLong && t('common.tooLong', { count: MAX_NAME_LENGTH })}
        value={child.name}
        onChangeText={name => onChange({ ...child, name })}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <DateField
        label={t('child.birthday')}
        placeholder={t('child.birthdayPlaceholder')}
        hint={t('child.birthdayHint')}
        error={validation.isBirthdayInFuture && t('child.birthdayInFuture')}
        value={child.birthday}
        onChange={changeBirthday}
        accessory={
          child.birthday && (
            <IconButton
              icon={faXmark}
              label={t('child.clearBirthday')}
              onPress={() => changeBirthday(null)}
            />
          )
        }
      />
    </View>
  );
}
