// Stands in for the component that Metro compiles from an imported .svg file.
export { default } from 'react-native-svg';
