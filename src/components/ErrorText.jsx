import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

export function ErrorText({ message, ...textProps }) {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="callout" weight="bold" color="danger" {...textProps}>
      {message}
    </AppText>
  );
}
