import { View } from 'react-native';
import { Card } from './Card';

/**
 * One row of a card in a virtualized list, where rows have no common parent. Each row draws a
 * taller card and clips it, so that the shadow and the outline continue from row to row.
 */
export function CardSlice({ isFirst, isLast, children }) {
  return (
    <View className="-mx-3 overflow-hidden px-3">
      <Card className={`${isFirst ? 'mt-2' : '-mt-10 pt-10'} ${isLast ? 'mb-3' : '-mb-10 pb-10'}`}>
        {children}
        {!isLast && <View className="my-px h-px bg-border" />}
      </Card>
    </View>
  );
}
