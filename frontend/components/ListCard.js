import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider';

/** A card of rows with dividers between them. For a short, bounded list; a long one belongs in a QueryList. */
export function ListCard({ children }) {
  return (
    <View className="rounded-2xl border border-border bg-surface px-4">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
