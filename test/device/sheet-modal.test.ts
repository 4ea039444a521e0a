import { renderHook } from '@testing-library/react-native';
import { useSheetModal } from '@/components/core/useSheetModal';
import { getDevice, setDevice } from '@/device/device';
import { createFakeDevice } from '../support/fake-device';

function openSheet() {
  setDevice(createFakeDevice('https://api.example.com'));
  const onClose = jest.fn();
  const modal = { present: jest.fn(), dismiss: jest.fn() };
  const { result, rerender: setIsOpen } = renderHook((isOpen) => useSheetModal(isOpen, onClose), {
    initialProps: false,
  });
  result.current.ref.current = modal;
  setIsOpen(true);
  return { modal, modalProps: result.current, onClose, setIsOpen };
}

it('defers a dismissal until the opening animation starts', () => {
  const { modal, modalProps, setIsOpen } = openSheet();
  setIsOpen(false);
  expect(modal.dismiss).not.toHaveBeenCalled();

  modalProps.onAnimate(-1, 0);

  expect(modal.dismiss).toHaveBeenCalledTimes(1);
});

it('repeats a dismissal that did not stop the opening animation', () => {
  const { modal, modalProps, setIsOpen } = openSheet();
  modalProps.onAnimate(-1, 0);
  setIsOpen(false);

  modalProps.onChange(0);

  expect(modal.dismiss).toHaveBeenCalledTimes(2);
});

it('does not dismiss a sheet that a gesture has closed', () => {
  const { modal, modalProps, setIsOpen } = openSheet();
  modalProps.onChange(0);

  modalProps.onDismiss();
  setIsOpen(false);

  expect(modal.dismiss).not.toHaveBeenCalled();
});

it('closes on the back button', () => {
  const { onClose } = openSheet();
  const [pressBackButton] = getDevice().interceptBackButton.mock.lastCall;

  pressBackButton();

  expect(onClose).toHaveBeenCalledTimes(1);
});
