import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  MAX_STEP_INSTRUCTION_LENGTH,
  MAX_STEP_TITLE_LENGTH,
  type Step,
} from '../../../models';
import {Button, describeError, TextField} from '../../generic';
import type {StepField} from './unsavedText';
import {useStepField} from './useStepField';

type StepTextFieldProps = {step: Step; field: StepField};

const CHARACTER_LIMITS: Record<StepField, number> = {
  title: MAX_STEP_TITLE_LENGTH,
  instruction: MAX_STEP_INSTRUCTION_LENGTH,
};

export function StepTextField({step, field}: StepTextFieldProps): ReactElement {
  const {t} = useTranslation();
  const {text, errorCode, changeText} = useStepField(step, field);
  const characterLimit = CHARACTER_LIMITS[field];
  const hasWriteFailed =
    errorCode !== undefined && errorCode !== 'input/invalid';

  function getErrorText(): string {
    if (hasWriteFailed) {
      return describeError(errorCode).message;
    }
    return text.trim() === ''
      ? t('guideEditor.step.emptyTitle')
      : t('guideEditor.step.tooLong', {count: text.length - characterLimit});
  }

  return (
    <View style={styles.field}>
      <TextField
        label={t(`guideEditor.step.${field}Label`)}
        placeholder={t(`guideEditor.step.${field}Placeholder`)}
        value={text}
        characterLimit={characterLimit}
        error={errorCode && getErrorText()}
        multiline={field === 'instruction'}
        returnKeyType={field === 'title' ? 'done' : undefined}
        onChangeText={changeText}
      />
      {hasWriteFailed && (
        <Button
          label={t('common.retry')}
          variant="tonal"
          isSmall
          onPress={() => changeText(text)}
          style={styles.retryButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 8},
  retryButton: {alignSelf: 'flex-start'},
});
