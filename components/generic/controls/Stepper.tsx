import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  radii,
} from '../../../stylesheets';
import {AppText} from '../content/AppText';
import {IconButton} from './IconButton';

type StepperProps = {
  label: string;
  valueText: string;
  onDecrement(): void;
  onIncrement(): void;
  canDecrement?: boolean;
  canIncrement?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Stepper({
  label,
  valueText,
  onDecrement,
  onIncrement,
  canDecrement = true,
  canIncrement = true,
  style,
}: StepperProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.stepper, style]}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.box}>
        <IconButton
          icon={Minus}
          iconSize={18}
          color="primary"
          label={t('common.decrease', {label})}
          isDisabled={!canDecrement}
          onPress={onDecrement}
        />
        <AppText
          aria-live="polite"
          variant="bodyStrong"
          isTabular
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.value}>
          {valueText}
        </AppText>
        <IconButton
          icon={Plus}
          iconSize={18}
          color="primary"
          label={t('common.increase', {label})}
          isDisabled={!canIncrement}
          onPress={onIncrement}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: {gap: 4},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  // The value may extend over the buttons' empty edges on a narrow screen.
  value: {flex: 1, marginHorizontal: -8, pointerEvents: 'none'},
}));
