import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button. It is raised on the page's background and flat on a card. */
export function IconButton({ icon, label, isRaised = false, ...touchableProps }) {
  const { cardStyle, controlStyle } = useTheme();
  return (
    <Touchable
      aria-label={label}
      className={`h-12 w-12 items-center justify-center rounded-full ${isRaised ? 'bg-card' : 'bg-control'}`}
      style={isRaised ? cardStyle : controlStyle}
      {...touchableProps}
    >
      <Icon icon={icon} size={17} />
    </Touchable>
  );
}
