import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { FIXED_CONTROL_MAX_TEXT_SCALE, TAB_BAR_HEIGHT } from '../constants/layout';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { usePageLayout } from '../hooks/usePageLayout';

const ICONS = { Home: faHouse, CareLog: faClipboardList, Weekly: faChartSimple, Settings: faGear };
const BAR_OVERHANG = 6;

function TabButton({ routeName, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors, highContrast } = useTheme();
  const { isVeryNarrow } = usePageLayout();
  const selectedBackground = highContrast ? colors.primary : colors.primaryTint;
  const selectedColor = highContrast ? 'onPrimary' : 'primary';
  const color = isSelected ? selectedColor : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      className={`items-center justify-center gap-1 ${isVeryNarrow ? 'grow rounded-[18px]' : 'flex-1 rounded-full'}`}
      style={{ backgroundColor: isSelected ? selectedBackground : colors.card }}
      onPress={onPress}
    >
      <Icon icon={ICONS[routeName]} size={20} color={color} />
      <AppText
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={highContrast ? 1 : FIXED_CONTROL_MAX_TEXT_SCALE}
      >
        {t(`tabs.${routeName}`)}
      </AppText>
    </Touchable>
  );
}

export function FloatingTabBar({ state, navigation }) {
  const { LinearGradient } = useServices();
  const { colors, floatingStyle } = useTheme();
  const { contentWidth, paddingBottom, isVeryNarrow } = usePageLayout();
  const barStyle = { width: contentWidth + 2 * BAR_OVERHANG, height: TAB_BAR_HEIGHT };

  function openTab(route) {
    // useScrollToTop listens for this event on the selected tab.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View className="absolute inset-x-0 bottom-0 items-center" style={{ paddingBottom }}>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background, colors.background]}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="tablist"
        className={`flex-row bg-card p-[5px] ${isVeryNarrow ? 'rounded-card' : 'rounded-full'}`}
        style={[barStyle, floatingStyle]}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            routeName={route.name}
            isSelected={index === state.index}
            onPress={() => openTab(route)}
          />
        ))}
      </View>
    </View>
  );
}
