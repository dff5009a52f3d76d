import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../tokens';

interface ColumnsProps {
  gap?: number;
  children: ReactNode;
}

/** Lays its children out side by side in equal widths. */
export function Columns({ gap = SPACING.gap, children }: ColumnsProps): ReactElement {
  return (
    <View style={[styles.row, { gap }]}>
      {Children.map(children, (child) =>
        child ? <View style={styles.column}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'center' },
});
