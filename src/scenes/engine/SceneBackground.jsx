import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';

/** Fills its parent with a still gradient of `colors`, or with black in high contrast. */
export function SceneBackground({ highContrast, ...gradientProps }) {
  const { LinearGradient } = useServices();
  if (highContrast) {
    return <View className="absolute inset-0 bg-black" />;
  }
  return <LinearGradient style={StyleSheet.absoluteFill} {...gradientProps} />;
}
