import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Chevron } from '../../../components/Chevron';
import { Icon } from '../../../components/Icon';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { showSaveFailedToast } from '../../../components/toast/showToast';
import { Toggle } from '../../../components/Toggle';
import { Touchable } from '../../../components/Touchable';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { selectSettings } from '../../../store/recordsSlice';
import { saveSettings } from '../../../store/settings';

function Row({ icon, label, value, isDestructive = false, accessory, ...touchableProps }) {
  const { hasLargeText } = usePageLayout();
  return (
    <Touchable className="min-h-[53px] flex-row items-center gap-3 px-4 py-2" {...touchableProps}>
      {!hasLargeText && <Icon icon={icon} size={19} color={isDestructive ? 'danger' : 'primary'} />}
      <View
        className={`flex-1 ${hasLargeText ? '' : 'flex-row items-center justify-between gap-2'}`}
      >
        <AppText color={isDestructive ? 'danger' : 'text'} className="shrink">
          {label}
        </AppText>
        {value && (
          <AppText color="textMuted" className="shrink-0">
            {value}
          </AppText>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

export function LinkRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <Row {...rowProps} accessory={<Chevron />} onPress={() => navigation.navigate(routeName)} />
  );
}

/** Toggles the boolean setting `settingName`. */
export function SwitchRow({ icon, settingName }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOn = useSelector(selectSettings)[settingName];

  function toggleSetting() {
    if (!dispatch(saveSettings({ [settingName]: !isOn }))) {
      showSaveFailedToast();
    }
  }

  return (
    <Row
      role="switch"
      aria-checked={isOn}
      icon={icon}
      label={t(`settings.${settingName}`)}
      accessory={<Toggle isOn={isOn} />}
      onPress={toggleSetting}
    />
  );
}

export function RowSection({ title, children }) {
  return (
    <View className="gap-2 pt-1.5">
      <SectionLabel role="heading">{title}</SectionLabel>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
