import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { COLOURS, RADII, SPACING } from '../tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.gap,
    padding: SPACING.card,
    borderRadius: RADII.card,
    backgroundColor: COLOURS.surface,
  },
});
