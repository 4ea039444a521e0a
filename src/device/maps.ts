import type { ComponentType } from 'react';
import type { Viewing } from '@/types/api';
import type { Coordinates } from '@/utils/coordinates';

export type Place = Pick<Viewing, 'placeName' | 'lat' | 'lng' | 'mapUrl'>;

export interface MapAdapter {
  /** A static map with a pin. Renders nothing where the phone cannot draw a map. */
  MapPreview: ComponentType<Coordinates>;
  /** Rejects if the phone has no map app. */
  openPlace(place: Place): Promise<void>;
}
