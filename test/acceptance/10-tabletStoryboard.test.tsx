import {screen, within} from '@testing-library/react-native';
import {openGuide, openStep} from '../guideEditor/renderGuide';
import {renderAppWithProject, TABLET_WINDOW} from '../support/renderApp';

it('shows the grid of steps beside the editor of the selected step on a tablet', async () => {
  const {services, projectId} = await renderAppWithProject({
    window: TABLET_WINDOW,
  });
  const steps = services.storage.steps.listRecords(projectId);

  await openGuide();
  await openStep(2);

  const grid = within(screen.getByLabelText('Storyboard'));
  expect(grid.getAllByRole('button')).toHaveLength(steps.length);
  expect(grid.getByRole('button', {selected: true})).toHaveAccessibleName(
    /^Step 2,/,
  );
  expect(screen.getByRole('heading', {name: 'Step 2'})).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(steps[1].title);
});
