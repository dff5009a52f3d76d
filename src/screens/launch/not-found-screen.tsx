import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';

import { Button } from '../../ui/controls/button';
import { Screen } from '../../ui/layout/screen';
import { IconRings, StatusView } from '../../ui/layout/status-view';

/** For an unknown route, and for a link to a vehicle or drive that no longer exists. */
export function NotFoundScreen(): ReactElement {
  return (
    <Screen footer={<Button label="Go to Home" onPress={() => router.dismissTo('/')} />}>
      <StatusView
        illustration={<IconRings icon={Signpost} />}
        title="Nothing here"
        message="This link is wrong, or what it led to has been deleted."
      />
    </Screen>
  );
}
