import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Circle, G, Rect, Text} from 'react-native-svg';
import {
  darkColors,
  fontFamilies,
  getRaisedColor,
  useColors,
} from '../../stylesheets';

const VIEW_BOX_WIDTH = 260;
const VIEW_BOX_HEIGHT = 204;

/** Keeps the Record button on screen on a small phone. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.24;

type StepCardProps = {stepNumber: number; transform: string};

/** A screen with a masked line and a highlighted button, centred on the origin. */
function StepCard({stepNumber, transform}: StepCardProps): ReactElement {
  const colors = useColors();
  return (
    <G transform={transform}>
      <Rect
        x={-40}
        y={-70}
        width={80}
        height={140}
        rx={10}
        fill={getRaisedColor(colors)}
        stroke={colors.outline}
        strokeWidth={2}
      />
      <Rect
        x={-30}
        y={-58}
        width={22}
        height={22}
        rx={5}
        fill={colors.primary}
      />
      <Text
        x={-19}
        y={-42}
        textAnchor="middle"
        fontFamily={fontFamilies.bold}
        fontSize={14}
        fill={colors.onPrimary}>
        {stepNumber}
      </Text>
      <Rect
        x={-30}
        y={-22}
        width={60}
        height={7}
        rx={3.5}
        fill={colors.outline}
      />
      <Rect
        x={-30}
        y={-6}
        width={42}
        height={11}
        rx={3}
        fill={darkColors.primary}
      />
      <Rect
        x={-30}
        y={14}
        width={50}
        height={7}
        rx={3.5}
        fill={colors.outline}
      />
      <Rect
        x={-30}
        y={38}
        width={60}
        height={20}
        rx={6}
        fill={colors.highlight}
        fillOpacity={0.14}
        stroke={colors.highlight}
        strokeWidth={2}
      />
    </G>
  );
}

export function GuideIllustration(): ReactElement {
  const colors = useColors();
  const height = Math.min(
    VIEW_BOX_HEIGHT,
    useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION,
  );
  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW_BOX_WIDTH) / VIEW_BOX_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <Circle cx={130} cy={102} r={102} fill={colors.primaryContainer} />
        <StepCard stepNumber={1} transform="translate(55 103) rotate(-12)" />
        <StepCard stepNumber={3} transform="translate(205 103) rotate(12)" />
        <StepCard stepNumber={2} transform="translate(130 101)" />
      </Svg>
    </View>
  );
}
