import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PhoneDateTimePicker } from '@/device/phone/PhoneDateTimePicker';
import '@/i18n/i18n';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.useFakeTimers();

const isAndroid = Platform.OS === 'android';

function renderPicker(props) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<PhoneDateTimePicker mode="date" title="Hatch date" value="2026-03-01" {...callbacks} {...props} />);
  const nativeProps = isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType(NativeDateTimePicker).props;
  return { ...callbacks, nativeProps };
}

function confirmDate(nativeProps, date) {
  act(() => void nativeProps.onChange({ type: 'set' }, date));
  if (!isAndroid) fireEvent.press(screen.getByText('Done'));
}

it('opens on the given date in a time zone west of UTC', () => {
  const { nativeProps } = renderPicker({ maximumDate: '2026-03-02' });

  expect(nativeProps.value).toEqual(new Date(2026, 2, 1));
  expect(nativeProps.maximumDate).toEqual(new Date(2026, 2, 2, 23, 59, 59, 999));
});

it('returns 2026-07-08 for 8 July 2569 of the Buddhist calendar', () => {
  const selectedDate = new Date(2026, 6, 8, 23, 30);
  expect(selectedDate.toLocaleDateString('th-TH-u-ca-buddhist')).toBe('8/7/2569');
  const { nativeProps, onConfirm } = renderPicker({});

  confirmDate(nativeProps, selectedDate);

  expect(onConfirm).toHaveBeenCalledWith('2026-07-08');
});

it('returns a time in the 24-hour format', () => {
  const { nativeProps, onConfirm } = renderPicker({ mode: 'time', value: '10:00' });

  confirmDate(nativeProps, new Date(2000, 0, 1, 15, 5));

  expect(onConfirm).toHaveBeenCalledWith('15:05');
});

it('confirms nothing when it is dismissed', () => {
  const { nativeProps, onConfirm, onCancel } = renderPicker({});

  if (isAndroid) nativeProps.onChange({ type: 'dismissed' }, nativeProps.value);
  else fireEvent(screen.getByText('Hatch date'), 'backdropPress');

  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
