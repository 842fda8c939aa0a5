import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { ToastHost } from '../components/toast/ToastHost';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { MilestoneEditorScreen } from '../screens/careLog/MilestoneEditorScreen';
import { CorruptDataSheet } from '../screens/errors/CorruptDataSheet';
import { FirstRunScreen } from '../screens/firstRun/FirstRunScreen';
import { PinningHelpScreen } from '../screens/pinningHelp/PinningHelpScreen';
import { PlayScreen } from '../screens/session/PlayScreen';
import { SessionSetupScreen } from '../screens/session/SessionSetupScreen';
import { SessionSummaryScreen } from '../screens/session/SessionSummaryScreen';
import { ChangePinScreen } from '../screens/settings/ChangePinScreen';
import { DefaultTimerScreen } from '../screens/settings/DefaultTimerScreen';
import { DefaultVolumeScreen } from '../screens/settings/DefaultVolumeScreen';
import { EditChildScreen } from '../screens/settings/EditChildScreen';
import { EraseDataScreen } from '../screens/settings/EraseDataScreen';
import { selectAppPhase } from '../store/appPhase';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// Only the current phase's routes exist, so no navigation action can leave a locked session.
const SCREENS_BY_PHASE = {
  firstRun: { FirstRun: FirstRunScreen },
  locked: { Play: PlayScreen },
  summary: { SessionSummary: SessionSummaryScreen },
  parent: {
    Tabs: TabNavigator,
    SessionSetup: SessionSetupScreen,
    PinningHelp: PinningHelpScreen,
    MilestoneEditor: MilestoneEditorScreen,
    EditChild: EditChildScreen,
    DefaultVolume: DefaultVolumeScreen,
    DefaultTimer: DefaultTimerScreen,
    ChangePin: ChangePinScreen,
    EraseData: EraseDataScreen,
  },
};

export function RootNavigator() {
  const { hideSplash } = useServices();
  const { colors, highContrast, reduceMotion } = useTheme();
  const phase = useSelector(selectAppPhase);
  const isLocked = phase === 'locked';

  const navigationTheme = {
    ...DefaultTheme,
    dark: highContrast,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  const screenOptions = {
    headerShown: false,
    animation: phase === 'parent' && !reduceMotion ? 'default' : 'fade',
    gestureEnabled: !isLocked,
    navigationBarHidden: isLocked,
    statusBarHidden: isLocked,
    statusBarStyle: highContrast ? 'light' : 'dark',
  };

  return (
    <NavigationContainer theme={navigationTheme} onReady={hideSplash}>
      <Stack.Navigator screenOptions={screenOptions}>
        {Object.entries(SCREENS_BY_PHASE[phase]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {!isLocked && <CorruptDataSheet />}
      {/* The key discards a toast, and its Undo, when the phase changes. */}
      {!isLocked && <ToastHost key={phase} />}
    </NavigationContainer>
  );
}
