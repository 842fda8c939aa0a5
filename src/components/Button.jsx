import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', color: 'onPrimary' },
  tinted: { background: 'primaryTint', color: 'primary' },
  raised: { background: 'card', color: 'primary' },
  danger: { background: 'danger', color: 'onPrimary' },
  nap: { background: 'nap', color: 'onPrimary' },
  text: { color: 'primary' },
  dangerText: { color: 'danger' },
};

export function Button({ label, icon, variant = 'primary', isCompact = false, ...touchableProps }) {
  const { colors, cardStyle, controlStyle } = useTheme();
  const { background, color } = VARIANTS[variant];
  const sizeClassName = isCompact ? 'min-h-12 px-4' : 'min-h-14 px-6';
  return (
    <Touchable
      className={`flex-row items-center justify-center gap-2 rounded-[28px] py-2 ${sizeClassName}`}
      style={[
        { backgroundColor: colors[background] },
        variant === 'raised' ? cardStyle : controlStyle,
      ]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} size={isCompact ? 15 : 17} color={color} />}
      <AppText
        variant={isCompact ? 'callout' : 'body'}
        weight="bold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
