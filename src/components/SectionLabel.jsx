import { AppText } from './AppText';

export function SectionLabel(textProps) {
  return (
    <AppText
      variant="small"
      color="textMuted"
      className="px-1 uppercase tracking-[0.6px]"
      {...textProps}
    />
  );
}
