import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, IconButton} from '../../generic';
import type {StepContext} from '../StepGuard';
import {StepBadge} from '../StepBadge';
import {useStepMarks} from '../useStepMarks';
import type {StepEdits} from '../useStepEdits';
import {useStepOptions} from '../useStepOptions';
import {StepForm} from './StepForm';

type StepPaneProps = StepContext & {
  edits: StepEdits;
  /** Disables moving and deleting the step. */
  isDisabled: boolean;
  onOpenStep(stepId: string): void;
};

/** The storyboard's editor of the active step. */
export function StepPane({
  edits,
  isDisabled,
  onOpenStep,
  ...context
}: StepPaneProps): ReactElement {
  const {t} = useTranslation();
  const {project, steps, index} = context;
  const marks = useStepMarks(steps[index], project.trimRange);
  const options = useStepOptions(steps[index], index, steps.length, edits);

  return (
    <StepForm
      {...context}
      onOpenStep={onOpenStep}
      header={
        <View style={styles.header}>
          <View style={styles.title}>
            <AppText role="heading" variant="heading" color="primary">
              {t('guideEditor.stepNumber', {number: index + 1})}
            </AppText>
            <StepBadge marks={marks} />
          </View>
          {options.map(option => (
            <IconButton
              key={option.name}
              icon={option.icon}
              label={option.label}
              isDisabled={isDisabled || option.isDisabled}
              onPress={option.onPress}
            />
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', marginRight: -8},
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
});
