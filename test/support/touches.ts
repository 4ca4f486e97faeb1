import {userEvent} from '@testing-library/react-native';
import type {ReactTestInstance} from 'react-test-renderer';

let timestampMs = 0;

/** Presses `element` unless an ancestor captures the touch. `userEvent` skips the responder system's capture phase. */
async function tapAfterDelay(element: ReactTestInstance, delayMs: number) {
  timestampMs += delayMs;
  const event = {nativeEvent: {timestamp: timestampMs}};
  for (let node = element.parent; node; node = node.parent) {
    const isHostView = (node.type as string) === 'View';
    if (isHostView && node.props.onStartShouldSetResponderCapture?.(event)) {
      return;
    }
  }
  await userEvent.press(element);
}

/** Taps one second after the previous tap. */
export function tapElement(element: ReactTestInstance) {
  return tapAfterDelay(element, 1000);
}

/** Taps `element`, and 150 ms later the element that then lies under the finger. */
export async function doubleTapElement(
  element: ReactTestInstance,
  findSecondTarget = async () => element,
) {
  await tapElement(element);
  await tapAfterDelay(await findSecondTarget(), 150);
}
