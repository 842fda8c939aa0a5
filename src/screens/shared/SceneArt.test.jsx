import { render, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import { ThemeProvider } from '../../context/ThemeContext';
import { PLAY_SCREENS } from '../../domain/playScreens';
import { SceneArt } from './SceneArt';

describe.each([false, true])('when highContrast is %s', highContrast => {
  test.each(PLAY_SCREENS)('$key renders as one SVG', ({ key }) => {
    render(
      <ThemeProvider highContrast={highContrast}>
        <SceneArt screenKey={key} className="flex-1" />
      </ThemeProvider>,
    );

    expect(screen.UNSAFE_getAllByType(Svg)).toHaveLength(1);
  });
});
