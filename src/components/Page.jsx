import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { usePageLayout } from '../hooks/usePageLayout';

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** A full screen whose `children` scroll between a fixed `header` and a fixed `footer`. */
export function Page({ header, footer, children }) {
  const { paddingHorizontal, paddingTop, paddingBottom } = usePageLayout();
  const { scrollRef, handleLayout } = useFocusedInputScroll();
  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View className="pb-2" style={{ paddingHorizontal, paddingTop }}>
          {header}
        </View>
        <ScrollView
          ref={scrollRef}
          onLayout={handleLayout}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow gap-3.5 pb-3 pt-1"
          contentContainerStyle={{ paddingHorizontal }}
        >
          {children}
        </ScrollView>
        <View className="gap-2.5 pt-2" style={{ paddingHorizontal, paddingBottom }}>
          {footer}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
