import ImmersiveMode from 'react-native-immersive-mode';

// Each call overwrites all of the window's flags, so all three are set together.
function setBars(barMode, barStyle) {
  ImmersiveMode.fullLayout(true);
  ImmersiveMode.setBarStyle(barStyle);
  ImmersiveMode.setBarMode(barMode);
}

export const systemBars = {
  hide: () => setBars('FullSticky', 'Light'),
  show: ({ isDarkTheme }) => setBars('Normal', isDarkTheme ? 'Light' : 'Dark'),
};
