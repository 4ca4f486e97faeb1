import {groupMasks} from '../../services/privacy/review/groupMasks';
import {createMask} from '../support/records';

it('groups appearances by value, in order of first appearance', () => {
  const lateEmail = createMask({startMs: 8000, endMs: 9000});
  const phone = createMask({startMs: 2000, valueKey: 'phone:5550193'});
  const earlyEmail = createMask({startMs: 1000});

  expect(groupMasks([lateEmail, phone, earlyEmail])).toMatchObject([
    {startMs: 1000, endMs: 9000, masks: [earlyEmail, lateEmail]},
    {masks: [phone]},
  ]);
});

it.each([
  ['accepted', 'accepted', 'accepted'],
  ['rejected', 'rejected', 'rejected'],
  ['accepted', 'suggested', 'suggested'],
  ['accepted', 'rejected', 'mixed'],
] as const)(
  'reports %s and %s appearances as %s',
  (firstState, secondState, expected) => {
    const [group] = groupMasks([
      createMask({state: firstState}),
      createMask({state: secondState}),
    ]);

    expect(group.state).toBe(expected);
  },
);
