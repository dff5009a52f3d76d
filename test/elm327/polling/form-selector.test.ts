import { createFormSelector } from '../../../src/elm327/polling/form-selector';
import { installFakeTimers } from '../connection-harness';

installFakeTimers();

function createFailingSelector(failureCount) {
  const selector = createFormSelector(['fastest', 'second'], 'plain');
  for (let count = 0; count < failureCount; count++) selector.recordFailure('fastest');
  return selector;
}

test.each([
  [1, 'fastest'],
  [2, 'plain'],
])('%i failures since the last sample select the %s form', (failureCount, expectedForm) => {
  expect(createFailingSelector(failureCount).selectForm(failureCount)).toBe(expectedForm);
});

test.each([
  [3, 1000],
  [4, 2000],
  [5, 4000],
  [50, 30_000],
])('%i failures in a row suspend a form for %i ms', (failureCount, expectedMs) => {
  const selector = createFailingSelector(failureCount);

  jest.advanceTimersByTime(expectedMs - 1);
  expect(selector.selectForm(0)).toBe('second');
  jest.advanceTimersByTime(1);
  expect(selector.selectForm(0)).toBe('fastest');
});

test('a success clears the failures of a form', () => {
  const selector = createFailingSelector(2);
  selector.recordSuccess('fastest');
  selector.recordFailure('fastest');

  expect(selector.selectForm(1)).toBe('fastest');
});
