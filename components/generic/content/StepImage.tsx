import {clamp} from 'es-toolkit';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useState, type ReactElement, type ReactNode} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  hasHighlight,
  type Point,
  type Project,
  type Size,
  type Step,
} from '../../../models';
import {getCenter} from '../../../services/video/rects';
import {
  getRotationAt,
  rotateRect,
  rotateSize,
} from '../../../services/video/rotation';
import {createThemedStyles, radii} from '../../../stylesheets';
import {useServices} from '../data/contexts';
import {useElementSize} from '../hooks/useElementSize';
import {getRectStyle} from '../layout/getRectStyle';
import {Icon} from './Icon';

type ImageFit = 'cover' | 'contain';

type StepImageProps = {
  project: Pick<Project, 'width' | 'height' | 'orientationChanges'>;
  step: Pick<Step, 'screenshotPath' | 'screenshotAtMs' | 'focusRect'>;
  /** `cover` crops around the highlight; `contain` shows the whole frame. */
  fit?: ImageFit;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
};

/** A screen's title, at its top, identifies a step that has no highlight. */
const TOP_CENTER: Point = {x: 0.5, y: 0};

/** Centres `focus` (0–1) in the view as far as the image's edges allow. */
function getOffset(
  viewLength: number,
  imageLength: number,
  focus: number,
): number {
  const freeLength = viewLength - imageLength;
  return freeLength >= 0
    ? freeLength / 2
    : clamp(viewLength / 2 - focus * imageLength, freeLength, 0);
}

function getFrameStyle(
  viewSize: Size,
  frameSize: Size,
  fit: ImageFit,
  focus: Point,
): ViewStyle {
  const scales = [
    viewSize.width / frameSize.width,
    viewSize.height / frameSize.height,
  ];
  const scale = fit === 'cover' ? Math.max(...scales) : Math.min(...scales);
  const width = frameSize.width * scale;
  const height = frameSize.height * scale;
  return {
    width,
    height,
    left: getOffset(viewSize.width, width, focus.x),
    top: getOffset(viewSize.height, height, focus.y),
  };
}

/** A step's upright screenshot with its highlight. */
export function StepImage({
  project,
  step,
  fit = 'cover',
  style,
  children,
}: StepImageProps): ReactElement {
  const styles = useStyles();
  const uri = useServices().storage.files.getUri(step.screenshotPath);
  const [viewSize, handleLayout] = useElementSize();
  const [failedUri, setFailedUri] = useState<string>();
  const rotationDegrees = getRotationAt(
    project.orientationChanges,
    step.screenshotAtMs,
  );
  const focusRect = rotateRect(step.focusRect, rotationDegrees);
  const focus = hasHighlight(step) ? getCenter(focusRect) : TOP_CENTER;

  return (
    <View
      onLayout={handleLayout}
      style={[styles.viewport, fit === 'cover' && styles.placeholder, style]}>
      {failedUri === uri && <Icon icon={ImageOff} />}
      {failedUri !== uri && viewSize && (
        <View
          style={[
            styles.frame,
            getFrameStyle(
              viewSize,
              rotateSize(project, rotationDegrees),
              fit,
              focus,
            ),
          ]}>
          <Image
            accessibilityIgnoresInvertColors
            source={{uri}}
            resizeMethod="resize"
            onError={() => setFailedUri(uri)}
            style={StyleSheet.absoluteFill}
          />
          {hasHighlight(step) && (
            <View style={[styles.highlight, getRectStyle(focusRect)]} />
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewport: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  placeholder: {backgroundColor: colors.surface},
  frame: {
    position: 'absolute',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  highlight: {
    borderWidth: 2,
    borderRadius: 4,
    borderColor: colors.highlight,
    backgroundColor: `${colors.highlight}1F`,
  },
}));
