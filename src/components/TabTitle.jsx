import { AppText } from './AppText';

export function TabTitle({ title }) {
  return (
    <AppText role="heading" variant="title">
      {title}
    </AppText>
  );
}
