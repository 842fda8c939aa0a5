import { useState } from 'react';
import { View } from 'react-native';
import { HEADER_MAX_TEXT_SCALE } from '../../constants/layout';
import { usePageLayout } from '../../hooks/usePageLayout';
import { AppText } from '../AppText';
import { ErrorText } from '../ErrorText';

function StatusLine({ hint, error, blockedMessage }) {
  const { isShort } = usePageLayout();
  const textProps = {
    variant: isShort ? 'callout' : 'body',
    className: 'text-center',
    maxFontSizeMultiplier: HEADER_MAX_TEXT_SCALE,
  };
  if (blockedMessage) {
    return (
      <AppText {...textProps} weight="bold" color="danger">
        {blockedMessage}
      </AppText>
    );
  }
  if (error) {
    return <ErrorText {...textProps} message={error} />;
  }
  return (
    <AppText {...textProps} color="textMuted">
      {hint}
    </AppText>
  );
}

/** The text above the keys. It never shrinks, so a shorter message doesn't move them. */
export function PinPrompt({ title, ...statusProps }) {
  const { isShort, isNarrow } = usePageLayout();
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      className="gap-0.5 self-stretch"
      style={{ minHeight }}
      onLayout={event => setMinHeight(Math.floor(event.nativeEvent.layout.height))}
    >
      <AppText
        role="heading"
        variant={isShort || isNarrow ? 'subtitle' : 'title'}
        className="text-center"
        maxFontSizeMultiplier={HEADER_MAX_TEXT_SCALE}
      >
        {title}
      </AppText>
      <StatusLine {...statusProps} />
    </View>
  );
}
