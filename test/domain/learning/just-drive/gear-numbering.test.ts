import { numberClusters } from '../../../../src/domain/learning/just-drive/gear-numbering';

const GEARBOXES = {
  'close-ratio petrol with an overdrive': [129, 76, 51, 40, 33, 25],
  'high-revving petrol': [128, 84, 61, 47, 40, 33],
  'wide-ratio diesel': [108, 57, 37, 27, 21, 17],
  'five-speed hatchback': [132, 71, 47, 35, 28],
  'five-speed diesel': [111, 60, 39, 28, 22],
  'V8 with a tall top gear': [103, 68, 48, 37, 28, 18],
  'seven-speed': [83, 58, 40, 28, 20, 16, 13],
};

/** The car pulled away in the first of `ratios`. */
function createClusters(ratios) {
  return ratios.map((rpmPerKmh, index) => ({
    rpmPerKmh,
    durationMs: 30_000,
    hasPulledAway: index === 0,
    shiftCounts: new Map(),
  }));
}

function getGears(clusters, gearCount) {
  return numberClusters(clusters, Array(gearCount).fill(null)).map(({ gear }) => gear);
}

function listSubsets(items) {
  return items.reduce(
    (subsets, item) => subsets.flatMap((subset) => [subset, [...subset, item]]),
    [[]],
  );
}

test.each(Object.entries(GEARBOXES))(
  'no subset of the gears of a %s is misnumbered',
  (_name, ratios) => {
    const misnumberedSubsets = listSubsets(ratios).filter((subset) =>
      getGears(createClusters(subset), ratios.length).some(
        (gear, index) => gear !== null && ratios[gear - 1] !== subset[index],
      ),
    );
    expect(misnumberedSubsets).toEqual([]);
  },
);

test.each(Object.entries(GEARBOXES))('all gears of a %s together are numbered', (_name, ratios) => {
  expect(getGears(createClusters(ratios), ratios.length)).not.toContain(null);
});

test('a step as large as the one before it could hide a gear, so it is ambiguous', () => {
  expect(getGears(createClusters([137, 81, 59, 42.5]), 6)).toEqual([1, 2, 3, null]);
});

test('repeated shifts in both directions show that such a step hides no gear', () => {
  const clusters = createClusters([137, 81, 59, 42.5]);
  clusters[2].shiftCounts.set(clusters[3], 2);
  clusters[3].shiftCounts.set(clusters[2], 2);
  expect(getGears(clusters, 6)).toEqual([1, 2, 3, 4]);
});

test('more well-used ratios than the gear count are all ambiguous', () => {
  expect(getGears(createClusters([129, 76, 51, 40]), 3)).toEqual([null, null, null, null]);
});

test('a brief ratio that fits between no two gears is left out', () => {
  const clusters = createClusters([129, 76, 51, 88]);
  clusters[3].durationMs = 3000;
  expect(getGears(clusters, 6)).toEqual([1, 2, 3]);
});
