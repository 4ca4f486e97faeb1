import {fireEvent, screen} from '@testing-library/react-native';
import {MAX_PROBLEM_REPORT_FIELD_LENGTH} from '../../models';
import {pressButton} from '../support/renderApp';
import type {StoredProjectOptions} from '../support/renderStoredProject';
import {renderExport} from './renderExport';

const problemReport = {
  actualBehavior: 'It froze.',
  expectedBehavior: 'It saves.',
};

const TOO_LONG_TEXT = 'a'.repeat(MAX_PROBLEM_REPORT_FIELD_LENGTH + 1);

async function renderProblemReport(options?: StoredProjectOptions) {
  const app = await renderExport(options);
  await pressButton(/Problem report/);
  return app;
}

function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

it('saves both fields as they are typed', async () => {
  const {getProject} = await renderProblemReport();

  enterText('What happened', 'It froze.');
  enterText('What was expected', 'It saves.');

  expect(getProject().problemReport).toEqual(problemReport);
});

it('shows the saved report', async () => {
  await renderProblemReport({project: {problemReport}});

  expect(screen.getByLabelText('What was expected')).toHaveDisplayValue(
    'It saves.',
  );
});

it('shows on Export that a report was added', async () => {
  await renderProblemReport();

  enterText('What happened', 'It froze.');
  await pressButton('Done');

  expect(screen.getByText('Added · for Markdown and ZIP')).toBeVisible();
});

it('refuses text over the limit and keeps the saved report', async () => {
  const {getProject} = await renderProblemReport({project: {problemReport}});

  enterText('What happened', TOO_LONG_TEXT);

  expect(
    screen.getByText('Too long to save. Use at most 2,000 characters.'),
  ).toBeVisible();
  expect(getProject().problemReport).toEqual(problemReport);
});

it('keeps unsaved text when leaving is cancelled', async () => {
  await renderProblemReport();
  enterText('What happened', TOO_LONG_TEXT);

  await pressButton('Back');
  await pressButton('Cancel');

  expect(screen.getByLabelText('What happened')).toHaveDisplayValue(
    TOO_LONG_TEXT,
  );
});

it('leaves after the user discards unsaved text', async () => {
  await renderProblemReport();
  enterText('What happened', TOO_LONG_TEXT);

  await pressButton('Back');
  await pressButton('Discard');

  expect(
    await screen.findByText('Optional · for Markdown and ZIP'),
  ).toBeVisible();
});

it('saves on Retry the text that full storage refused', async () => {
  const {fakes, getProject} = await renderProblemReport();
  fakes.state.isStorageFull = true;
  enterText('What happened', 'It froze.');
  fakes.state.isStorageFull = false;

  await pressButton('Retry');

  expect(getProject().problemReport?.actualBehavior).toBe('It froze.');
});
