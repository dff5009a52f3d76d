import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../app-text';

/** The reason why the field above is invalid. Renders nothing without a message. */
export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" colour="red" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: 4 } });
