import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLOURS, SIZES, SPACING } from '../tokens';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useIsLandscape } from './use-is-landscape';

/** Room below the caret for the rest of its field and a line of error text. */
const FOCUSED_FIELD_MARGIN = 56;

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a virtualised list or fits by construction. */
  isScrollable?: boolean;
  /** Lifts the limit on the content's width, for a layout with two columns. */
  isWide?: boolean;
  children: ReactNode;
}

/** Owns safe areas, the keyboard and scrolling. A `title` adds the header with its back button. */
export function Screen({
  title,
  backButton,
  headerAction,
  footer,
  isScrollable = true,
  isWide = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = Math.max(insets.bottom, SPACING.gap);
  // In landscape, the keyboard leaves room for just the header, one field and the footer.
  const fieldMargin = useIsLandscape() ? SPACING.tight : FOCUSED_FIELD_MARGIN;
  const column = isWide ? null : styles.column;
  const contentStyle = [
    styles.content,
    column,
    { paddingBottom: footer ? SPACING.gap : bottomPadding },
  ];

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {title === undefined ? (
        <View style={styles.topMargin} />
      ) : (
        <ScreenHeader title={title} backButton={backButton} headerAction={headerAction} />
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + fieldMargin}
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          alwaysBounceVertical={false}
          contentContainerStyle={contentStyle}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[contentStyle, styles.fixedContent]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomPadding - SPACING.tight }}
          style={[styles.footer, { paddingBottom: bottomPadding }]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footerContent, column]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLOURS.background },
  topMargin: { height: SPACING.gap },
  column: { width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.screen },
  fixedContent: { flex: 1 },
  footer: { backgroundColor: COLOURS.background },
  footerContent: {
    gap: SPACING.tight,
    paddingTop: SPACING.tight,
    paddingHorizontal: SPACING.screen,
  },
});
