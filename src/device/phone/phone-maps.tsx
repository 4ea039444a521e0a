import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { Coordinates } from '@/utils/coordinates';
import type { MapAdapter, Place } from '../maps';

/** About 2 km. */
const PREVIEW_SPAN_DEGREES = 0.02;

function MapPreview({ lat, lng }: Coordinates): ReactNode {
  // Google's map view crashes the app without an API key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsKey) return null;
  const coordinate = { latitude: lat, longitude: lng };
  return (
    <View aria-hidden pointerEvents="none" className="h-28 overflow-hidden rounded-field bg-field">
      <MapView
        liteMode
        toolbarEnabled={false}
        initialRegion={{
          ...coordinate,
          latitudeDelta: PREVIEW_SPAN_DEGREES,
          longitudeDelta: PREVIEW_SPAN_DEGREES,
        }}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={coordinate} />
      </MapView>
    </View>
  );
}

function buildPlaceUrl({ placeName, lat, lng, mapUrl }: Place): string {
  if (mapUrl) return mapUrl;
  const query = encodeURIComponent(placeName);
  // iOS has no handler for the geo scheme.
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?q=${query}${lat === null ? '' : `&ll=${lat},${lng}`}`;
  }
  if (lat === null) return `geo:0,0?q=${query}`;
  // Parentheses delimit the label, and encodeURIComponent does not escape them.
  const label = query.replace(/\(/g, '%28').replace(/\)/g, '%29');
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}

export const phoneMaps: MapAdapter = {
  MapPreview,
  openPlace: (place) => Linking.openURL(buildPlaceUrl(place)),
};
