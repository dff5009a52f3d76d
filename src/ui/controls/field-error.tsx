import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '../app-text';

/** The reason why the field above is invalid. Renders nothing without a message. */
export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" colour="red" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: 4 } });
