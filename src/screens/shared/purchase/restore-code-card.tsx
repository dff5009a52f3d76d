import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { formatRestoreCode } from '../../../domain/purchase/restore-code';
import { useAppState } from '../../../state/app-state-context';
import { AppText } from '../../../ui/app-text';
import { IconButton } from '../../../ui/controls/icon-button';
import { Card } from '../../../ui/layout/card';
import { useIsCompact } from '../../../ui/layout/use-is-compact';
import { SPACING } from '../../../ui/tokens';
import { useShareFile } from '../use-share-file';

/** Renders nothing unless a purchase is pending or paid. */
export function RestoreCodeCard(): ReactElement | null {
  const { entitlement } = useAppState();
  const { restoreCode } = useSnapshot(entitlement.state);
  const shareFile = useShareFile();
  const isCompact = useIsCompact();
  if (!restoreCode) return null;
  const formattedCode = formatRestoreCode(restoreCode);

  function shareCode(): void {
    shareFile({
      fileName: 'restore-code.txt',
      mimeType: 'text/plain',
      content: `OBD Gear Indicator restore code: ${formattedCode}\n`,
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="overline" colour="muted">
          Your restore code
        </AppText>
        <IconButton label="Save restore code" icon={Share} iconSize={20} onPress={shareCode} />
      </View>
      <AppText selectable variant={isCompact ? 'heading' : 'title'}>
        {formattedCode}
      </AppText>
      <AppText colour="muted">
        Keep it for your next phone. It’s also on your payment receipt.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tight },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    // The button's touch target extends into the card's padding.
    marginVertical: -SPACING.gap,
    marginRight: -SPACING.gap,
  },
});
