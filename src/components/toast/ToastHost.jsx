import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Toast from 'react-native-toast-message';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePageLayout } from '../../hooks/usePageLayout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { hideToast } from './showToast';

const TOAST_DURATION_MS = 5000;

const ICONS = {
  success: { icon: faCircleCheck, color: 'toastAccent' },
  error: { icon: faCircleExclamation, color: 'toastDanger' },
};

function ToastCard({ type, message, onUndo }) {
  const { t } = useTranslation();
  const { colors, floatingStyle } = useTheme();
  const { contentWidth, hasLargeText } = usePageLayout();
  useAnnouncement(message);

  function handleUndo() {
    hideToast();
    onUndo();
  }

  return (
    <View
      className="min-h-14 flex-row items-center gap-3 rounded-[18px] bg-toast px-4"
      style={[floatingStyle, { width: contentWidth, borderColor: colors[ICONS[type].color] }]}
    >
      {!hasLargeText && <Icon {...ICONS[type]} size={20} />}
      <AppText role="alert" color="onDark" className="flex-1 py-2">
        {message}
      </AppText>
      {onUndo && (
        <Touchable
          className="-mr-4 min-h-12 justify-center self-stretch pl-2 pr-4"
          onPress={handleUndo}
        >
          <AppText weight="bold" color="toastAccent">
            {t('common.undo')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader could still reach its Undo.
function renderToast({ isVisible, type, text1, props }) {
  return isVisible ? <ToastCard type={type} message={text1} onUndo={props.onUndo} /> : null;
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  const { tabBarClearance } = usePageLayout();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={tabBarClearance}
      visibilityTime={TOAST_DURATION_MS}
    />
  );
}
