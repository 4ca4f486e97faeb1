import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import {useColors} from '../../../stylesheets';
import type {SkeletonProps} from '../../interfaces';

const SHIMMER_DURATION_MS = 1200;

/** The library reads each leaf's size from a single style object, not from a style array. */
export function Skeleton({children}: SkeletonProps): ReactElement {
  const colors = useColors();
  const {width} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  // The library measures once, so the key remounts it after a rotation.
  return (
    <SkeletonPlaceholder
      key={width}
      backgroundColor={colors.outline}
      highlightColor={colors.surface}
      speed={isMotionReduced ? 0 : SHIMMER_DURATION_MS}>
      {children}
    </SkeletonPlaceholder>
  );
}
