import {screen} from '@testing-library/react-native';
import {formatDuration} from '../../translation/formatters';
import {
  getStepItem,
  listVisibleTitles,
  openGuide,
  openStep,
  selectSteps,
} from '../guideEditor/renderGuide';
import {pressButton, renderAppWithProject} from '../support/renderApp';

it('merges steps 3 and 4 into one with the timestamp of step 3 and both instructions', async () => {
  const {services, projectId} = await renderAppWithProject({
    seedProject({storage, guide}, id) {
      const [, , thirdStep, fourthStep] = storage.steps.listRecords(id);
      guide.updateStepText(id, thirdStep.id, {instruction: 'Choose the card.'});
      guide.updateStepText(id, fourthStep.id, {instruction: 'Save it.'});
    },
  });
  const steps = services.storage.steps.listRecords(projectId);
  await openGuide();

  await selectSteps(3, 4);
  await pressButton('Merge 2 steps');

  expect(listVisibleTitles()).toHaveLength(steps.length - 1);
  expect(getStepItem(3)).toHaveAccessibleName(
    `Step 3, ${steps[2].title}, ${formatDuration(steps[2].atMs)}, Edited`,
  );
  await openStep(3);
  expect(screen.getByLabelText('Instruction')).toHaveProp(
    'value',
    'Choose the card.\nSave it.',
  );
});
