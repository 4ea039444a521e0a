import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar';
import { Platform } from 'react-native';
import { phoneCalendar } from '@/device/phone/phone-calendar';

jest.mock('expo-calendar', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = { title: 'Viewing', startDate: new Date(0), endDate: new Date(1), location: 'Nan', notes: '' };

const setSystemVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

beforeEach(() => {
  jest.clearAllMocks();
  setSystemVersion('17.0');
  createEventInCalendarAsync.mockResolvedValue({ action: 'saved' });
});

it('opens the event editor in Bangkok time without a permission request', async () => {
  expect(await phoneCalendar.addEvent(EVENT)).toBe('saved');
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({ ...EVENT, timeZone: 'Asia/Bangkok' });
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

it.each(['canceled', 'done'])('reports the action %s as closed', async (action) => {
  createEventInCalendarAsync.mockResolvedValue({ action });

  expect(await phoneCalendar.addEvent(EVENT)).toBe('closed');
});

it.each([
  [true, 'saved'],
  [false, Platform.select({ ios: 'denied', android: 'saved' })],
])('needs the permission only before iOS 17 (granted: %s)', async (granted, expectedResult) => {
  setSystemVersion('16.7');
  requestCalendarPermissionsAsync.mockResolvedValue({ granted });

  expect(await phoneCalendar.addEvent(EVENT)).toBe(expectedResult);
});
