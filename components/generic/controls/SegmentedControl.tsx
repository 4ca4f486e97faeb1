import type {ReactElement} from 'react';
import {View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {createThemedStyles, MIN_TOUCH_SIZE, radii} from '../../../stylesheets';
import {AppText} from '../content/AppText';
import {useIsLargeText} from '../hooks/useLayout';

export type Option<Value> = {value: Value; label: string};

type SegmentedControlProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isLargeText && styles.horizontalTrack]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isLargeText && styles.horizontalSegment]}>
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <AppText
                variant="label"
                color={isSelected ? 'primary' : 'secondaryText'}
                isCentered>
                {option.label}
              </AppText>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Translucent, so that the track shows on the page and on a sheet.
  track: {borderRadius: 8, backgroundColor: `${colors.outline}66`},
  horizontalTrack: {flexDirection: 'row'},
  segment: {minHeight: MIN_TOUCH_SIZE, padding: 3, borderRadius: 8},
  horizontalSegment: {flex: 1},
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: radii.control,
  },
  selectedFace: {
    backgroundColor: colors.background,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.2)',
  },
}));
