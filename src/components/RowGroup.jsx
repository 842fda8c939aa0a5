import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** A card with a divider between its children. */
export function RowGroup({ children }) {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
