import {screen} from '@testing-library/react-native';
import {getStepItem, openGuide, openStep} from '../guideEditor/renderGuide';
import {pressButton, renderAppWithProject} from '../support/renderApp';

it('refines the wording by rules on a device without a language model', async () => {
  const {user} = await renderAppWithProject({
    state: {behaviors: {wordingRefiner: 'unavailable'}},
  });
  await openGuide();
  await openStep(1);
  await user.paste(
    screen.getByLabelText('Instruction'),
    'um so first we open the account page',
  );
  await pressButton('Back');

  await pressButton('Refine wording');

  expect(await screen.findByText(/^Wording refined in/)).toBeOnTheScreen();
  expect(getStepItem(1)).toHaveTextContent(/Open the account page\./);
});
