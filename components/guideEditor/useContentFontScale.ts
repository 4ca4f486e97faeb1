import {clamp} from 'es-toolkit';
import {useWindowDimensions} from 'react-native';
import {MAX_FONT_SCALE} from '../../stylesheets';

/** Returns the factor by which a box of fixed height must grow for its text. No box shrinks for smaller text. */
export function useContentFontScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
