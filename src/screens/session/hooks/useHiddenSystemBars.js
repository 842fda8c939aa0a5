import { useEffect } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';

function attemptBarChange(changeBars) {
  try {
    changeBars();
  } catch {
    // The session and its PIN rules don't depend on the bars.
  }
}

export function useHiddenSystemBars() {
  const { systemBars, lifecycle } = useServices();
  const { highContrast } = useTheme();

  useEffect(() => {
    attemptBarChange(systemBars.hide);
    // Android restores the bars when the window loses focus.
    const unsubscribe = lifecycle.subscribeToFocus(isFocused => {
      if (isFocused) {
        attemptBarChange(systemBars.hide);
      }
    });
    return () => {
      unsubscribe();
      attemptBarChange(() => systemBars.show({ isDarkTheme: highContrast }));
    };
  }, [highContrast, lifecycle, systemBars]);
}
