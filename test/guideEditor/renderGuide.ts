import {act, screen} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import type {Step} from '../../models';
import {createStep, PROJECT_ID} from '../support/records';
import {
  pressButton,
  pressByRole,
  PHONE_WINDOW,
  TABLET_WINDOW,
} from '../support/renderApp';
import {
  renderStoredProject,
  type StoredProjectOptions,
} from '../support/renderStoredProject';

export const LAYOUTS = [
  {name: 'phone', window: PHONE_WINDOW},
  {name: 'tablet', window: TABLET_WINDOW},
];

/** Steps titled "Open A", "Open B" and so on, one second apart. */
export function createSteps(...overrides: Partial<Step>[]) {
  return [...'ABCD'].map((letter, order) =>
    createStep({
      order,
      atMs: (order + 1) * 1000,
      title: `Open ${letter}`,
      instruction: `Tap “${letter}”.`,
      ...overrides[order],
    }),
  );
}

export function createManySteps(stepCount: number) {
  return range(stepCount).map(order =>
    createStep({order, atMs: order * 50, title: `Open page ${order + 1}`}),
  );
}

/** Opens the Guide Editor from Project Detail. */
export function openGuide() {
  return pressButton(/^Guide/);
}

export async function renderGuide({
  steps = createSteps(),
  ...options
}: StoredProjectOptions = {}) {
  const app = await renderStoredProject({steps, ...options});
  await openGuide();
  return {
    ...app,
    listSteps: () => app.services.storage.steps.listRecords(PROJECT_ID),
  };
}

export function getStepItem(number: number) {
  return screen.getByLabelText(new RegExp(`^Step ${number},`));
}

/** Returns the titles of the cards or tiles, in display order. */
export function listVisibleTitles() {
  return screen
    .queryAllByLabelText(/^Step \d+,/)
    .map(item => item.props.accessibilityLabel.split(', ')[1]);
}

export function openStep(number: number) {
  return pressButton(new RegExp(`^Step ${number},`));
}

export async function selectSteps(...numbers: number[]) {
  await pressButton('Select');
  for (const number of numbers) {
    await pressByRole('checkbox', new RegExp(`^Step ${number},`));
  }
}

/** Runs a step option: from the sheet on a phone, from its own button in the storyboard. */
export async function pressStepOption(name: string) {
  if (screen.queryByRole('button', {name: 'Step options'})) {
    await pressButton('Step options');
  }
  await pressButton(name);
  await act(async () => {});
}
