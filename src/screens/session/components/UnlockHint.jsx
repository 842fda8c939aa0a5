import { useTranslation } from 'react-i18next';
import Svg, { Circle, Rect } from 'react-native-svg';
import { Notice } from '../../../components/Notice';
import { useTheme } from '../../../context/ThemeContext';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';

function CornerDiagram() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={36} height={52} viewBox="0 0 40 58">
      <Rect
        x={5}
        y={2}
        width={32}
        height={52}
        rx={7}
        fill={colors.card}
        stroke={colors.primary}
        strokeWidth={2.5}
      />
      <Circle cx={13} cy={46} r={11} fill={colors.primary} fillOpacity={0.25} />
      <Circle cx={13} cy={46} r={5.5} fill={colors.primary} />
    </Svg>
  );
}

export function UnlockHint() {
  const { t } = useTranslation();
  // Above a keyboard, a small phone has no room for both the hint and the custom timer.
  if (useIsKeyboardVisible()) {
    return null;
  }
  return (
    <Notice
      color="primary"
      art={<CornerDiagram />}
      lead={t('setup.unlockLead')}
      message={t('setup.unlockHint')}
    />
  );
}
