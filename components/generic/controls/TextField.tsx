import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useContext, useRef, useState, type ReactElement} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  radii,
  typography,
  useColors,
} from '../../../stylesheets';
import {AppText} from '../content/AppText';
import {formatNumber} from '../formatters';
import {FocusedFieldContext} from '../layout/useFocusedFieldScroll';
import {IsInSheetContext} from '../overlays/SheetPanel';

type TextFieldProps = Omit<
  TextInputProps,
  'style' | 'value' | 'maxLength' | 'onFocus' | 'onBlur'
> & {
  label: string;
  value: string;
  /** Shows a counter. Longer input is not cut off: pass `error` for it. */
  characterLimit?: number;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

/** Stays above the keyboard inside a `ScrollColumn` or a `Sheet`. */
export function TextField({
  label,
  value,
  characterLimit,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusedFieldTracker = useContext(FocusedFieldContext);
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  function handleFocus(): void {
    setIsFocused(true);
    focusedFieldTracker?.trackField(fieldRef.current);
  }

  function handleBlur(): void {
    setIsFocused(false);
    focusedFieldTracker?.releaseField(fieldRef.current);
  }

  return (
    <View ref={fieldRef} collapsable={false} style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <AppText
          aria-hidden
          variant="caption"
          color={error ? 'error' : 'primary'}
          style={styles.label}>
          {label}
        </AppText>
        {characterLimit !== undefined && (
          <AppText
            variant="caption"
            color={value.length > characterLimit ? 'error' : 'secondaryText'}
            isTabular>
            {`${formatNumber(value.length)}/${formatNumber(characterLimit)}`}
          </AppText>
        )}
      </View>
      <Input
        aria-label={label}
        accessibilityHint={error}
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        {...inputProps}
        value={value}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          isFocused && styles.focusedInput,
          Boolean(error) && styles.invalidInput,
        ]}
      />
      {error ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="error">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: 4},
  labelRow: {flexDirection: 'row', alignItems: 'flex-end', gap: 12},
  label: {flex: 1},
  input: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingTop: 12,
    paddingBottom: 12,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multilineInput: {minHeight: 96, maxHeight: 180, textAlignVertical: 'top'},
  focusedInput: {borderColor: colors.primary},
  invalidInput: {borderColor: colors.error},
}));
