import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../app-text';
import { SIZES } from '../tokens';
import { Touchable } from './touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
}

/** A secondary action as text alone, beside a header or below a field. */
export function LinkButton({ label, onPress }: LinkButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <AppText weight="semibold">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
});
