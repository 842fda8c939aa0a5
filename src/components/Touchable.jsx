import { Pressable } from 'react-native';

/** The base of every control: a button with a pressed and a disabled state. */
export function Touchable({ className = '', disabled = false, ...pressableProps }) {
  // Both branches have an `active:` class, because NativeWind remounts a view that gains one.
  const stateClassName = disabled
    ? 'opacity-40 active:opacity-40'
    : 'opacity-100 active:opacity-60';
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`${stateClassName} ${className}`}
      {...pressableProps}
    />
  );
}
