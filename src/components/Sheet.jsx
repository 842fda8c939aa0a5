import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { PAGE_MARGIN } from '../constants/layout';
import { ThemeVariables, useTheme } from '../context/ThemeContext';
import { usePageLayout } from '../hooks/usePageLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const SLIDE_IN_ANIMATION = {
  animationName: {
    from: { transform: [{ translateY: 80 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 250,
  animationTimingFunction: 'ease-out',
};

const styles = StyleSheet.create({ panel: { flexShrink: 1, marginBottom: -2 } });

/**
 * A bottom sheet that is open while mounted. It covers toasts, so errors belong inside it. The
 * optional `footer` stays fixed, except with large text, where it would hide most of `children`.
 */
export function Sheet({ title, subtitle, badge, footer, onClose, children }) {
  const { t } = useTranslation();
  const { controlStyle, reduceMotion } = useTheme();
  const { contentWidth, paddingTop, paddingBottom, hasLargeText } = usePageLayout();
  const width = contentWidth + 2 * PAGE_MARGIN;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeVariables>
        <View className="flex-1 items-center justify-end" style={{ paddingTop }}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            className="absolute inset-0 bg-scrim/60"
            onPress={onClose}
          />
          <Animated.View style={[styles.panel, { width }, !reduceMotion && SLIDE_IN_ANIMATION]}>
            <View
              className="shrink rounded-t-[28px] bg-card"
              style={[controlStyle, { paddingBottom }]}
              onAccessibilityEscape={onClose}
            >
              <View className="flex-row items-center gap-3 px-5 pb-3 pt-6">
                {!hasLargeText && badge}
                <View className="flex-1">
                  <AppText role="heading" variant="heading">
                    {title}
                  </AppText>
                  {subtitle && (
                    <AppText variant="caption" color="textMuted">
                      {subtitle}
                    </AppText>
                  )}
                </View>
                <IconButton icon={faXmark} label={t('common.close')} onPress={onClose} />
              </View>
              <ScrollView contentContainerClassName="gap-4 px-5 pt-1">
                {children}
                {footer && hasLargeText && <View className="gap-2">{footer}</View>}
              </ScrollView>
              {footer && !hasLargeText && <View className="gap-2 px-5 pt-4">{footer}</View>}
            </View>
          </Animated.View>
        </View>
      </ThemeVariables>
    </Modal>
  );
}
