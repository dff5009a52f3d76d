import { createRatioLearner } from '../../../../src/domain/learning/just-drive/ratio-learner';
import { createAcceleration } from '../../../support/learning-drives';
import { createSamples } from '../../../support/synthetic-drive';

const BLANK_RATIOS = [null, null, null, null, null, null];

function createFedLearner(segments, storedRatios = BLANK_RATIOS, intervalMs = 60) {
  const learner = createRatioLearner(storedRatios);
  createSamples(segments, intervalMs).forEach(learner.addSample);
  return learner;
}

function roundRatios({ rpmPerKmh }) {
  return rpmPerKmh.map((ratio) => ratio && Math.round(ratio));
}

const MOTORWAY_ONLY = [
  { durationMs: 9000, speedKmh: [60, 85], gear: 4 },
  { durationMs: 9000, speedKmh: [85, 105], gear: 5 },
];

test('one acceleration through every gear learns every ratio', () => {
  const learner = createFedLearner(createAcceleration([1, 2, 3, 4, 5, 6]));
  expect(roundRatios(learner.getResult())).toEqual([135, 79, 51, 39, 31, 26]);
});

test('three samples a second measure 1st gear to within 1 %', () => {
  const learner = createFedLearner(createAcceleration([1, 2, 3]), BLANK_RATIOS, 330);
  expect(Math.abs(learner.getResult().rpmPerKmh[0] - 135)).toBeLessThan(1.35);
});

test('a drive that stays below 5th leaves the top gears blank', () => {
  const learner = createFedLearner(createAcceleration([1, 2, 3, 4]));
  expect(roundRatios(learner.getResult())).toEqual([135, 79, 51, 39, null, null]);
});

test('a skipped 4th gear stays blank and the gears above keep their numbers', () => {
  const learner = createFedLearner(createAcceleration([1, 2, 3, 5, 6]));
  expect(roundRatios(learner.getResult())).toEqual([135, 79, 51, null, 31, 26]);
});

test('pulling away in 2nd does not make it 1st', () => {
  const learner = createFedLearner(createAcceleration([2, 3, 4]));
  expect(learner.getResult().rpmPerKmh).toEqual(BLANK_RATIOS);
});

test('ratios without an anchor are offered with the gears that keep them in order', () => {
  expect(createFedLearner(MOTORWAY_ONLY).getResult().ambiguousRatios).toEqual([
    { rpmPerKmh: expect.closeTo(39, 0), possibleGears: [1, 2, 3, 4, 5] },
    { rpmPerKmh: expect.closeTo(31, 0), possibleGears: [2, 3, 4, 5, 6] },
  ]);
});

test('numbering one ambiguous ratio settles the others', () => {
  const learner = createFedLearner(createAcceleration([2, 3, 4, 5, 6]));
  const result = learner.getResult([{ gear: 2, rpmPerKmh: 79.2 }]);
  expect(roundRatios(result)).toEqual([null, 79, 51, 39, 31, 26]);
});

test('stored gears number the ratios between them', () => {
  const learner = createFedLearner(MOTORWAY_ONLY, [135, 79, 51, null, null, 26]);
  expect(roundRatios(learner.getResult())).toEqual([135, 79, 51, 39, 31, 26]);
});

test('a stored ratio that is 4 % off is neither changed nor taken for another gear', () => {
  const learner = createFedLearner(MOTORWAY_ONLY, [135, 79, 51, 40.6, 32.3, null]);
  expect(learner.getResult()).toEqual({
    rpmPerKmh: [135, 79, 51, 40.6, 32.3, null],
    ambiguousRatios: [],
  });
});

test('a brief spell in a much shorter reverse gear does not become 1st', () => {
  const reverse = { durationMs: 3000, speedKmh: [7, 14], rpm: [1190, 2380] };
  const learner = createFedLearner([reverse, ...createAcceleration([1, 2, 3])]);
  expect(roundRatios(learner.getResult())).toEqual([135, 79, 51, null, null, null]);
});

test('two seconds in 1st number the other gears but are too rough to store', () => {
  const learner = createFedLearner([
    ...createAcceleration([1], 2000),
    { durationMs: 9000, speedKmh: [25, 50], gear: 2 },
  ]);
  expect(roundRatios(learner.getResult())).toEqual([null, 79, null, null, null, null]);
});
