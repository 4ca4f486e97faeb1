import {useState} from 'react';
import {toAppError, type ErrorCode, type Step} from '../../../models';
import {applyStepText} from '../../../services/guide/stepEdits';
import {useServices} from '../../generic';
import {
  discardUnsavedText,
  keepUnsavedText,
  useUnsavedText,
  type StepField,
} from './unsavedText';

type StepFieldState = {
  text: string;
  /** Set while `text` is unsaved. `input/invalid` means that it breaks a length limit. */
  errorCode: ErrorCode | undefined;
  changeText(text: string): void;
};

/** The last saved edit. Storage trims `typedText` to `savedText`, which must not move the cursor. */
type Edit = {originalText: string; typedText: string; savedText: string};

/** Saves one text field of `step` on every change, and keeps text that cannot be saved. */
export function useStepField(step: Step, field: StepField): StepFieldState {
  const {guide} = useServices();
  const unsavedText = useUnsavedText(step.id, field);
  const [lastEdit, setLastEdit] = useState<Edit>();
  const storedText = step[field];
  // Refine wording and Undo change the stored text, which then replaces the typed text.
  const {originalText, typedText} =
    lastEdit?.savedText === storedText
      ? lastEdit
      : {originalText: storedText, typedText: storedText};

  function saveText(text: string): void {
    guide.updateStepText(step.projectId, step.id, {[field]: text});
    setLastEdit({
      originalText,
      typedText: text,
      savedText: applyStepText(step, {[field]: text})[field],
    });
  }

  // `useAction` would drop a keystroke that arrives in the same batch as the previous one.
  function changeText(text: string): void {
    try {
      if (field === 'title' && text.trim() === '') {
        // Deleting a title key by key must not leave its first letter as the title.
        saveText(originalText);
        keepUnsavedText(field, {
          stepId: step.id,
          text,
          errorCode: 'input/invalid',
        });
      } else {
        saveText(text);
        discardUnsavedText(step.id, field);
      }
    } catch (error) {
      keepUnsavedText(field, {
        stepId: step.id,
        text,
        errorCode: toAppError(error).code,
      });
    }
  }

  return {
    text: unsavedText?.text ?? typedText,
    errorCode: unsavedText?.errorCode,
    changeText,
  };
}
