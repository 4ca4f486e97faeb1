import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  Rect as SvgRect,
  Stop,
} from 'react-native-svg';
import {
  FULL_FRAME_RECT,
  type Mask,
  type MaskState,
  type Rect,
} from '../../../models';
import {getRectStyle} from '../../generic';
import {playerColors} from '../../player';

type MaskShapeProps = {
  mask: Mask;
  /** Normalized to the parent view. */
  rect?: Rect;
};

// Exports average the covered pixels into three cells. The overlay imitates that in gray.
const BLUR_EDGE_COLOR = '#DCDFE3';
const BLUR_CENTER_COLOR = '#BCC1C7';

/** Only an accepted mask is opaque: the user must read a suggestion to decide it. */
const FILL_OPACITIES: Record<MaskState, number> = {
  accepted: 1,
  suggested: 0.35,
  rejected: 0,
};

export function MaskShape({
  mask: {state, style},
  rect = FULL_FRAME_RECT,
}: MaskShapeProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={getRectStyle(rect)}>
      {/* A view box follows a resize; on Android, percentage lengths keep their first value. */}
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={BLUR_EDGE_COLOR} />
            <Stop offset={0.5} stopColor={BLUR_CENTER_COLOR} />
            <Stop offset={1} stopColor={BLUR_EDGE_COLOR} />
          </LinearGradient>
        </Defs>
        <SvgRect
          testID={`mask-${state}`}
          width={100}
          height={100}
          fill={style === 'solid' ? 'black' : `url(#${gradientId})`}
          fillOpacity={FILL_OPACITIES[state]}
        />
      </Svg>
      {state !== 'accepted' && (
        <View style={[StyleSheet.absoluteFill, outlineStyles[state]]} />
      )}
    </View>
  );
}

const outlineStyles = StyleSheet.create({
  suggested: {
    margin: -1.5,
    borderRadius: 2,
    borderWidth: 1.5,
    borderColor: playerColors.highlight,
  },
  rejected: {
    margin: -1,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: playerColors.secondaryText,
  },
});
