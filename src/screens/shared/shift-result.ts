import type { ShiftResult } from '../../domain/practice/downshift';
import type { ColourName } from '../../ui/tokens';

export const RESULT_COLOURS: Record<ShiftResult, ColourName> = {
  matched: 'green',
  'too-high': 'amber',
  'too-low': 'amber',
  late: 'amber',
  'no-blip': 'amber',
  unmeasured: 'muted',
};
