import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { usePageLayout } from '../hooks/usePageLayout';

/** A scrolling screen whose end clears the floating tab bar. */
export function TabPage({ maxWidth, children }) {
  const { paddingHorizontal, paddingTop, tabBarClearance } = usePageLayout(maxWidth);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop }}>
      <ScrollView
        ref={scrollRef}
        contentContainerClassName="gap-3"
        contentContainerStyle={{ paddingHorizontal, paddingBottom: tabBarClearance }}
      >
        {children}
      </ScrollView>
    </View>
  );
}
