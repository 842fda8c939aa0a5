import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorText } from '../../components/ErrorText';
import { TextBox } from '../../components/form/TextBox';
import { IconButton } from '../../components/IconButton';
import {
  LONGEST_TIMER_MIN,
  parseTimerMinutes,
  SHORTEST_TIMER_MIN,
  stepTimerMinutes,
} from '../../domain/timer';

export function CustomTimerField({ text, onChangeText }) {
  const { t } = useTranslation();
  const minutes = parseTimerMinutes(text);
  const stepMinutes = stepMin => onChangeText(String(stepTimerMinutes(text, stepMin)));

  return (
    <View className="items-center gap-2">
      <View className="flex-row items-center gap-3">
        <IconButton
          icon={faMinus}
          label={t('timer.decrease')}
          disabled={minutes === SHORTEST_TIMER_MIN}
          onPress={() => stepMinutes(-1)}
        />
        <View className="w-28">
          <TextBox
            label={t('timer.customMinutes')}
            variant="title"
            className="text-center"
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            hasError={minutes === null}
            value={text}
            onChangeText={onChangeText}
          />
        </View>
        <IconButton
          icon={faPlus}
          label={t('timer.increase')}
          disabled={minutes === LONGEST_TIMER_MIN}
          onPress={() => stepMinutes(1)}
        />
      </View>
      {minutes === null && <ErrorText message={t('timer.outOfRange')} className="text-center" />}
    </View>
  );
}
