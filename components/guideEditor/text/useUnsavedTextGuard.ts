import {usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {Step} from '../../../models';
import {usePrompt, useRootNavigation, useSnackbar} from '../../generic';
import {discardAllUnsavedText, useUnsavedStepIds} from './unsavedText';

/** Returns true, after telling the user, when one of `affectedSteps` has unsaved text. */
export type ReportUnsavedText = (affectedSteps: Step[]) => boolean;

/** Asks before the Guide Editor closes over unsaved text. Returns the check for edits that would replace such text. */
export function useUnsavedTextGuard(
  steps: Step[],
  openStep: (stepId: string) => void,
): ReportUnsavedText {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {requestChoice} = usePrompt();
  const {showMessage} = useSnackbar();
  const unsavedStepIds = useUnsavedStepIds();
  const isUnsaved = (step: Step): boolean => unsavedStepIds.includes(step.id);
  const unsavedSteps = steps.filter(isUnsaved);

  useEffect(() => discardAllUnsavedText, []);

  usePreventRemove(unsavedSteps.length > 0, async ({data}) => {
    const [step] = unsavedSteps;
    const choice = await requestChoice({
      title: t('guideEditor.unsaved.title', {number: steps.indexOf(step) + 1}),
      message: t('guideEditor.unsaved.message'),
      choices: [
        {
          value: 'show',
          label: t('guideEditor.unsaved.showStep'),
          role: 'primary',
        },
        {
          value: 'discard',
          label: t('guideEditor.unsaved.discard'),
          role: 'destructive',
        },
      ],
    });
    if (choice === 'show') {
      openStep(step.id);
    } else if (choice === 'discard') {
      navigation.dispatch(data.action);
    }
  });

  return affectedSteps => {
    const step = affectedSteps.find(isUnsaved);
    if (step) {
      showMessage(
        t('guideEditor.unsaved.fixFirst', {number: steps.indexOf(step) + 1}),
        {
          label: t('guideEditor.unsaved.showStep'),
          onPress: () => openStep(step.id),
        },
      );
    }
    return step !== undefined;
  };
}
