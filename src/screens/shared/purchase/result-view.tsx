import type { ReactElement } from 'react';

import { IconRings, StatusView } from '../../../ui/layout/status-view';
import type { ResultText } from './result-text';

export function ResultView({ icon, iconColour, title, message }: ResultText): ReactElement {
  const illustration = <IconRings icon={icon} colour={iconColour} />;
  return <StatusView illustration={illustration} title={title} message={message} />;
}
