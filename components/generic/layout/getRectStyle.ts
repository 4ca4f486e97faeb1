import type {ViewStyle} from 'react-native';
import type {Rect} from '../../../models';

/** Returns the style that positions a view at a rect normalized to its parent. */
export function getRectStyle({x, y, w, h}: Rect): ViewStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${w * 100}%`,
    height: `${h * 100}%`,
  };
}
