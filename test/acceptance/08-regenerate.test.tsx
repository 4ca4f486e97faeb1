import {screen} from '@testing-library/react-native';
import {
  getStepItem,
  listVisibleTitles,
  openGuide,
  openStep,
} from '../guideEditor/renderGuide';
import {pressButton, renderAppWithProject} from '../support/renderApp';

it('keeps an edited step and rebuilds the others on Regenerate', async () => {
  let generatedTitles: string[] = [];
  const {user} = await renderAppWithProject({
    // Outdated titles on the unlocked steps make their rebuild visible.
    seedProject({storage}, projectId) {
      const steps = storage.steps.listRecords(projectId);
      generatedTitles = steps.map(step => step.title);
      storage.steps.saveRecords(
        projectId,
        steps.map(step => ({...step, title: 'Outdated'})),
      );
    },
  });
  await openGuide();
  await openStep(2);
  await user.paste(screen.getByLabelText('Title'), 'Pick how to pay');
  await user.paste(
    screen.getByLabelText('Instruction'),
    'Ask the owner first.',
  );
  await pressButton('Back');

  await pressButton('Regenerate');
  await screen.findByText('Regenerate guide?');
  await pressButton('Regenerate');
  await screen.findByText('Guide regenerated');

  expect(listVisibleTitles()).toEqual([
    generatedTitles[0],
    'Pick how to pay',
    ...generatedTitles.slice(2),
  ]);
  expect(getStepItem(2)).toHaveTextContent(/Ask the owner first\./);
});
