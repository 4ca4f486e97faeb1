import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import {ConfirmDialog} from '../../services/device/components/ConfirmDialog';

function renderDialog(os: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', os);
  const onConfirm = jest.fn();
  const onDismiss = jest.fn();
  render(
    <ConfirmDialog
      isVisible
      title="Export now?"
      message="Two suggestions are not reviewed."
      actions={[
        {label: 'Hide all and export', role: 'primary', onPress: onConfirm},
      ]}
      onDismiss={onDismiss}
    />,
  );
  return {onConfirm, onDismiss, modal: screen.UNSAFE_getByType(Modal)};
}

afterEach(() => jest.restoreAllMocks());

it('withholds the answer on iOS until the system has dismissed the modal', async () => {
  const {onConfirm, modal} = renderDialog('ios');
  await userEvent.press(screen.getByRole('button'));
  await waitFor(() => expect(modal.props.visible).toBe(false));
  expect(onConfirm).not.toHaveBeenCalled();

  modal.props.onDismiss();

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it('reports the answer on Android after the fade', async () => {
  const {onConfirm} = renderDialog('android');

  await userEvent.press(screen.getByRole('button'));

  await waitFor(() => expect(onConfirm).toHaveBeenCalledTimes(1));
});

it('is dismissed by the Android back button', async () => {
  const {onDismiss, modal} = renderDialog('android');

  act(() => modal.props.onRequestClose());

  await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
});
