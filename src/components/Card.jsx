import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

export function Card({ className = '', ...viewProps }) {
  const { cardStyle } = useTheme();
  return <View className={`rounded-card bg-card ${className}`} style={cardStyle} {...viewProps} />;
}
