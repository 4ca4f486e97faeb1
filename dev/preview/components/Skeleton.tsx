import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View, type ViewProps} from 'react-native';
import type {SkeletonProps} from '../../../services/interfaces';
import {useColors} from '../../../stylesheets';

function fillLeaves(nodes: ReactNode, backgroundColor: string): ReactNode {
  return Children.map(nodes, node => {
    if (!isValidElement<ViewProps>(node)) {
      return null;
    }
    const {style, children} = node.props;
    return children ? (
      <View style={style}>{fillLeaves(children, backgroundColor)}</View>
    ) : (
      <View style={[style, {backgroundColor}]} />
    );
  });
}

/** Draws the placeholder shapes without the phone's shimmer. */
export function Skeleton({children}: SkeletonProps): ReactElement {
  return <>{fillLeaves(children, useColors().outline)}</>;
}
