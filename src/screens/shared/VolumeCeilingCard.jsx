import { faVolumeHigh } from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import { faVolumeLow } from '@fortawesome/free-solid-svg-icons/faVolumeLow';
import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { formatPercent } from '../../localization/formatValue';
import { selectSettings } from '../../store/recordsSlice';
import { useSampleNote } from './useSampleNote';

const STEP_PERCENT = 5;

const styles = StyleSheet.create({ slider: { flex: 1, height: 48 } });

function getHintKey({ soundOn, usesSound, ceiling }) {
  if (!soundOn) {
    return 'volume.soundOff';
  }
  if (!usesSound) {
    return 'volume.silentScreen';
  }
  return ceiling === 0 ? 'volume.zero' : 'volume.hint';
}

/** Edits `ceiling`, from 0 to 1, and plays a note at that level on release. */
export function VolumeCeilingCard({ ceiling, usesSound = true, onChange }) {
  const { t } = useTranslation();
  const { colors, highContrast } = useTheme();
  const { soundOn } = useSelector(selectSettings);
  const playSampleNote = useSampleNote();
  // The slider owns its position: writing `value` back during a drag makes the thumb jitter.
  const [initialPercent] = useState(Math.round(ceiling * 100));

  return (
    <Card className="p-[18px]">
      <View className="flex-row justify-between gap-3">
        <AppText role="heading" weight="bold" className="shrink">
          {t('volume.title')}
        </AppText>
        <AppText weight="bold" color="primary">
          {formatPercent(ceiling)}
        </AppText>
      </View>
      <View className="flex-row items-center gap-2">
        <Icon icon={faVolumeLow} color="textMuted" />
        <Slider
          accessibilityLabel={t('volume.title')}
          aria-valuenow={Math.round(ceiling * 100)}
          style={styles.slider}
          minimumValue={0}
          maximumValue={100}
          step={STEP_PERCENT}
          value={initialPercent}
          tapToSeek
          thumbSize={24}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={highContrast ? colors.switchTrack : colors.border}
          onValueChange={percent => onChange(percent / 100)}
          onSlidingComplete={percent => playSampleNote(soundOn ? percent / 100 : 0)}
        />
        <Icon icon={faVolumeHigh} size={22} color="textMuted" />
      </View>
      <AppText variant="caption" color="textMuted">
        {t(getHintKey({ soundOn, usesSound, ceiling }))}
      </AppText>
    </Card>
  );
}
