import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { IconButton } from '../controls/icon-button';
import { SIZES, SPACING } from '../tokens';
import { useGoBack } from './use-go-back';

export interface ScreenHeaderProps {
  title: string;
  backButton?: 'back' | 'close';
  /** An `IconButton` at the trailing edge. */
  headerAction?: ReactNode;
}

export function ScreenHeader({ title, backButton, headerAction }: ScreenHeaderProps): ReactElement {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      {backButton === 'close' ? (
        <IconButton label="Close" icon={X} onPress={goBack} />
      ) : (
        <IconButton label="Back" icon={ChevronLeft} onPress={goBack} />
      )}
      <AppText
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{headerAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.tight,
  },
  title: { flex: 1 },
  action: { width: SIZES.touchTarget },
});
