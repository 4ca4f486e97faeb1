import {omit} from 'es-toolkit';
import {createStore, useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {ErrorCode} from '../../../models';
import type {StepText} from '../../../services/guide/stepEdits';

export type StepField = keyof StepText;

/** Typed text that is invalid, or that storage refused with `errorCode`. */
export type UnsavedText = {stepId: string; text: string; errorCode: ErrorCode};

// The store outlives the text fields, so a rotation or a visit to another step loses no text.
const store = createStore<Record<string, UnsavedText>>(() => ({}));

function getKey(stepId: string, field: StepField): string {
  return `${stepId}/${field}`;
}

export function keepUnsavedText(
  field: StepField,
  unsavedText: UnsavedText,
): void {
  store.setState({[getKey(unsavedText.stepId, field)]: unsavedText});
}

export function discardUnsavedText(stepId: string, field: StepField): void {
  store.setState(state => omit(state, [getKey(stepId, field)]), true);
}

export function discardAllUnsavedText(): void {
  store.setState({}, true);
}

export function useUnsavedText(
  stepId: string,
  field: StepField,
): UnsavedText | undefined {
  return useStore(store, state => state[getKey(stepId, field)]);
}

export function useUnsavedStepIds(): string[] {
  return useStore(
    store,
    useShallow(state => Object.values(state).map(({stepId}) => stepId)),
  );
}

export function useHasUnsavedText(stepId: string): boolean {
  return useStore(store, state =>
    Object.values(state).some(text => text.stepId === stepId),
  );
}
