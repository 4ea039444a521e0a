import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { phoneMaps } from '@/device/phone/phone-maps';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const PLACE = { placeName: 'A&B (Nan)', lat: null, lng: null, mapUrl: null };

it.each([
  [
    { lat: 18.7, lng: 98.9 },
    {
      ios: 'https://maps.apple.com/?q=A%26B%20(Nan)&ll=18.7,98.9',
      android: 'geo:18.7,98.9?q=18.7,98.9(A%26B%20%28Nan%29)',
    },
  ],
  [{}, { ios: 'https://maps.apple.com/?q=A%26B%20(Nan)', android: 'geo:0,0?q=A%26B%20(Nan)' }],
  [{ mapUrl: 'https://maps.app.goo.gl/AbC' }, { default: 'https://maps.app.goo.gl/AbC' }],
])('opens a place with the pin %j', async (pin, expectedUrls) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await phoneMaps.openPlace({ ...PLACE, ...pin });

  expect(openUrl).toHaveBeenLastCalledWith(Platform.select(expectedUrls));
});

it('marks the coordinates on the preview', () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = true;

  render(<phoneMaps.MapPreview lat={18.7} lng={98.9} />);

  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual({ latitude: 18.7, longitude: 98.9 });
});

it('omits the preview only on Android when there is no maps key', () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = false;

  render(<phoneMaps.MapPreview lat={18.7} lng={98.9} />);

  expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(Platform.select({ ios: 1, android: 0 }));
});
