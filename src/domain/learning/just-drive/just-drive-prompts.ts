import { formatGearName } from '../../format/format-number';
import { createPrompt, type Prompt } from '../prompt';
import { listBlankGears, type RatioTable } from '../ratio-table';

export function describeProgress(ratios: RatioTable): Prompt {
  const blankGears = listBlankGears(ratios);
  const foundCount = ratios.length - blankGears.length;
  if (foundCount === 0) {
    return createPrompt(
      'Drive as you usually do',
      'Pull away in 1st, and accelerate for a few seconds in each gear.',
    );
  }
  if (blankGears.length === 0) {
    return createPrompt('All gears found', 'The results open when you next stop.');
  }
  return createPrompt(
    `${foundCount} of ${ratios.length} gears found`,
    `Still to find: ${formatGearList(blankGears)}.`,
  );
}

/** Returns the announcement of `foundGears`, which `ratios` already includes. */
export function describeFoundGears(foundGears: readonly number[], ratios: RatioTable): string {
  const announcement = `Found ${formatGearList(foundGears)} gear.`;
  const isComplete = listBlankGears(ratios).length === 0;
  return isComplete ? `${announcement} ${describeProgress(ratios).speech}` : announcement;
}

/** Returns, for example, "2nd, 4th and 5th". */
function formatGearList(gears: readonly number[]): string {
  return gears
    .map(formatGearName)
    .join(', ')
    .replace(/, (\w+)$/, ' and $1');
}
