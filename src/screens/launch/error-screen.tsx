import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '../../ui/controls/button';
import { Screen } from '../../ui/layout/screen';
import { IconRings, StatusView } from '../../ui/layout/status-view';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen footer={<Button label="Try again" onPress={() => void retry()} />}>
      <StatusView
        illustration={<IconRings icon={TriangleAlert} colour="amber" />}
        title="Something went wrong"
        message="Your vehicles and settings are safe. If you are driving, wait until you have stopped before you try again."
      />
    </Screen>
  );
}
