import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createPracticeSeed, createShift } from '../../support/practice-fixtures';
import { advanceTime, pressButton, renderApp } from '../../support/render-app';

const seed = createPracticeSeed([
  [createShift(3, 50), createShift(3, 400), createShift(2, 400), createShift(2, -400)],
  [
    createShift(3, 50),
    createShift(3, -50),
    createShift(2, -300),
    createShift(2, -320),
    createShift(2, -500),
  ],
]);

test('a free app has no Practice, even through a link', async () => {
  await renderApp({ ...seed, isUnlocked: false, url: '/review?driveId=1' });

  expect(screen.getByText('Active vehicle')).toBeVisible();
  expect(screen.queryByText(/Practice|Matched/)).toBeNull();
});

test('the list shows the trend of matched shifts', async () => {
  await renderApp({ ...seed, url: '/practice' });

  expect(screen.getByLabelText('Per cent matched in recent drives: 25, 40')).toBeVisible();
});

test('the list loads more drives at its end', async () => {
  await renderApp({ ...createPracticeSeed(Array(30).fill([])), url: '/practice' });

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await advanceTime(100);

  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(24);
});

test('a review compares the drive with the one before', async () => {
  await renderApp({ ...seed, url: '/review?driveId=2' });

  expect(screen.getByText('2 of 5 downshifts matched · up 15 points')).toBeVisible();
});

test('a review gives advice on a repeated fault', async () => {
  await renderApp({ ...seed, url: '/review?driveId=2' });

  expect(
    screen.getByText('3 of your 3 shifts into 2nd were too low, typically by 320 rpm.'),
  ).toBeVisible();
});

test('a gear pair steps through its own shifts', async () => {
  await renderApp({ ...seed, url: '/review?driveId=2' });

  await pressButton('Shifts from 3 to 2');
  await pressButton('Next');

  expect(screen.getByText('Shift 2 of 3')).toBeVisible();
  expect(screen.getByText('320 rpm too low')).toBeVisible();
});

test('Export shares the drive as a CSV file', async () => {
  const { systemUi } = await renderApp({ ...seed, url: '/review?driveId=2' });

  await pressButton('Export as CSV');

  expect(systemUi.shareFile).toHaveBeenCalledWith({
    fileName: 'downshifts-2027-03-12-2.csv',
    mimeType: 'text/csv',
    content: expect.stringContaining('3,2,too-low,-320'),
  });
});

test('a deleted drive leaves the list', async () => {
  await renderApp({ ...seed, url: '/practice' });
  fireEvent.press(screen.getByText('2 of 5 downshifts matched'));
  await advanceTime(0);

  await pressButton('Delete drive');

  expect(screen.getByText('1 drive')).toBeVisible();
  expect(screen.queryByText('2 of 5 downshifts matched')).toBeNull();
});

test.each([
  ['no shifts', [], 'No downshifts'],
  ['only unmeasured shifts', [createShift(3, null)], 'Adapter too slow to measure'],
])(
  'the review of a drive with %s explains why it has no score',
  async (_condition, shifts, expectedTitle) => {
    await renderApp({ ...createPracticeSeed([shifts]), url: '/review?driveId=1' });

    expect(screen.getByText(expectedTitle)).toBeVisible();
  },
);

test.each(['/review?driveId=9', '/review?driveId=x', '/shift'])(
  'the link %s shows Nothing here',
  async (url) => {
    await renderApp({ ...seed, url });

    expect(screen.getByText('Nothing here')).toBeVisible();
  },
);
