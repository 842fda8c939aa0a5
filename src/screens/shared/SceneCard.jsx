import { Card } from '../../components/Card';
import { useTheme } from '../../context/ThemeContext';
import { SceneArt } from './SceneArt';

/** A card with a play screen's art above `children`. */
export function SceneCard({ screenKey, artHeight, className, children }) {
  const { highContrast } = useTheme();
  return (
    <Card className={className}>
      <SceneArt
        screenKey={screenKey}
        className={highContrast ? 'rounded-t-[22px]' : 'rounded-t-card'}
        style={{ height: artHeight }}
      />
      {children}
    </Card>
  );
}
