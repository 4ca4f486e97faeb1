import {act, fireEvent, screen} from '@testing-library/react-native';
import {VIDEO_PLAYER_TEST_ID} from './FakeVideoPlayer';

/** Returns the fake player of the visible screen. */
export function getPlayer() {
  return screen.getByTestId(VIDEO_PLAYER_TEST_ID);
}

/** Does what a screen reader user does in place of a drag. */
export async function performAccessibilityAction(
  label: string,
  actionName: string,
) {
  const element = await screen.findByLabelText(label);
  await act(async () =>
    fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}}),
  );
}
