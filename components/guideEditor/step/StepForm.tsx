import Film from 'lucide-react-native/icons/film';
import Scan from 'lucide-react-native/icons/scan';
import Scissors from 'lucide-react-native/icons/scissors';
import {Fragment, useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {hasHighlight} from '../../../models';
import {PAGE_PADDING} from '../../../stylesheets';
import {Button, Notice, ScrollColumn, useRootNavigation} from '../../generic';
import type {StepContext} from '../StepGuard';
import {useStepMarks} from '../useStepMarks';
import {StepTextField} from '../text/StepTextField';
import {StepPicture} from './StepPicture';

type StepFormProps = StepContext & {
  /** Scrolls with the form. */
  header?: ReactNode;
  onOpenStep(stepId: string): void;
};

/** Edits one step, on its own screen or in the storyboard's right column. */
export function StepForm({
  header,
  onOpenStep,
  ...context
}: StepFormProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {project, steps, index} = context;
  const step = steps[index];
  const marks = useStepMarks(step, project.trimRange);
  const stepParams = {projectId: project.id, stepId: step.id};

  useEffect(
    () => navigation.addListener('blur', () => Keyboard.dismiss()),
    [navigation],
  );

  return (
    <ScrollColumn contentStyle={styles.form}>
      {header}
      <StepPicture {...context} onOpenStep={onOpenStep} />
      {marks.includes('trimmed') && (
        <Notice
          tone="warning"
          icon={Scissors}
          message={t('guideEditor.step.trimmedNotice')}
        />
      )}
      <Fragment key={step.id}>
        <StepTextField step={step} field="title" />
        <StepTextField step={step} field="instruction" />
      </Fragment>
      <View style={styles.buttons}>
        <Button
          label={t('guideEditor.frame.change')}
          icon={Film}
          variant="tonal"
          isSmall
          isExpanded
          onPress={() => navigation.navigate('ChangeFrame', stepParams)}
        />
        <Button
          label={t(
            hasHighlight(step)
              ? 'guideEditor.highlight.move'
              : 'guideEditor.highlight.add',
          )}
          icon={Scan}
          variant="tonal"
          isSmall
          isExpanded
          onPress={() => navigation.navigate('HighlightEditor', stepParams)}
        />
      </View>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  form: {gap: 12, paddingTop: 12, paddingHorizontal: PAGE_PADDING},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
