import {estimateTimeLeft} from '../../components/projectDetail/estimateTimeLeft';

it.each([
  [0.1, 1000, undefined],
  [0.5, 12000, {unit: 'seconds', amount: 15}],
  [1, 12000, {unit: 'seconds', amount: 5}],
  [0.5, 58000, {unit: 'minutes', amount: 1}],
  [0.25, 60000, {unit: 'minutes', amount: 3}],
])(
  'estimates the rest at fraction %d after %d ms',
  (totalFraction, nowMs, expectedTimeLeft) => {
    expect(estimateTimeLeft({totalFraction, startedAtMs: 0}, nowMs)).toEqual(
      expectedTimeLeft,
    );
  },
);
