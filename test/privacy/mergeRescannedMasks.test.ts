import fc from 'fast-check';
import {mergeRescannedMasks} from '../../services/privacy/review/mergeRescannedMasks';
import {createMask} from '../support/records';

const LATER_RANGE = {startMs: 8000, endMs: 9000};

it('gives the new position the previous id, state and style', () => {
  const previousMask = createMask({state: 'rejected', style: 'solid'});

  expect(
    mergeRescannedMasks([previousMask], [createMask({endMs: 4000})]),
  ).toEqual([{...previousMask, endMs: 4000}]);
});

it('keeps an edited mask instead of its rescan, even when its range has moved', () => {
  const editedMask = createMask({
    ...LATER_RANGE,
    referenceMs: 0,
    isEdited: true,
  });

  expect(mergeRescannedMasks([editedMask], [createMask()])).toEqual([
    editedMask,
  ]);
});

it.each([
  [{origin: 'manual', state: 'rejected'}, 1],
  [{state: 'accepted'}, 1],
  [{isEdited: true}, 1],
  [{state: 'suggested'}, 0],
  [{state: 'rejected'}, 0],
] as const)(
  'for a mask with %j that the scan no longer finds, keeps %i',
  (overrides, maskCount) => {
    expect(mergeRescannedMasks([createMask(overrides)], [])).toHaveLength(
      maskCount,
    );
  },
);

it.each([
  [['accepted', 'accepted'], 'accepted'],
  [['accepted', 'rejected'], 'suggested'],
] as const)(
  'after the decisions %j, marks a new appearance as %s',
  (states, expected) => {
    const previousMasks = states.map(state => createMask({state}));

    const [mask] = mergeRescannedMasks(previousMasks, [
      createMask(LATER_RANGE),
    ]);

    expect(mask.state).toBe(expected);
  },
);

it('never applies a rejection to another value at the same position', () => {
  const newMask = createMask({valueKey: 'email:kim@example.org'});

  expect(
    mergeRescannedMasks([createMask({state: 'rejected'})], [newMask]),
  ).toEqual([newMask]);
});

it('accepts the masks of a custom term', () => {
  const [mask] = mergeRescannedMasks(
    [],
    [createMask({patternType: 'customText'})],
  );

  expect(mask.state).toBe('accepted');
});

it('changes nothing when a rescan finds the same appearances', () => {
  const appearance = fc.record({
    valueKey: fc.constantFrom('email:a', 'email:b'),
    startMs: fc.nat(3000),
    state: fc.constantFrom('suggested', 'accepted', 'rejected'),
    style: fc.constantFrom('blur', 'solid'),
    isEdited: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(appearance), appearances => {
      const previousMasks = appearances.map((fields, index) =>
        createMask({...fields, rect: {x: 0, y: index / 20, w: 0.5, h: 0.03}}),
      );
      const newMasks = previousMasks.map(({valueKey, startMs, rect}) =>
        createMask({valueKey, startMs, rect}),
      );

      expect(mergeRescannedMasks(previousMasks, newMasks)).toEqual(
        previousMasks,
      );
    }),
    {seed: 7},
  );
});
