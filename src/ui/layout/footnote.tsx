import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../app-text';

/** Explains the group of rows or fields above it. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" colour="muted" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: -4, paddingHorizontal: 4 } });
