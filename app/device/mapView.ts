import type {ReactElement} from 'react';
import type {Coordinates} from '@tailspan/core/trips/coordinates';

export interface MapCamera {
  center: Coordinates;
  /** Web Mercator zoom: the world is 256 × 2^zoom points wide. */
  zoom: number;
}

export interface MapMarker {
  /** Must change whenever icon does, because native maps rasterize it once. */
  id: string;
  coordinates: Coordinates;
  icon: ReactElement;
  /** The point of icon that lies on coordinates. */
  anchor: 'center' | 'bottom';
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapPolyline {
  id: string;
  coordinates: Coordinates[];
  color: string;
  width: number;
}

/** A north-up map that fills its parent. */
export interface MapViewProps {
  /** The map moves here whenever a different object is passed. */
  targetCamera: MapCamera;
  markers: MapMarker[];
  polylines: MapPolyline[];
  isDark: boolean;
  /** Called when a gesture or a move to targetCamera has ended. */
  onCameraChange: (camera: MapCamera, isGesture: boolean) => void;
  onPress?: (coordinates: Coordinates) => void;
}

export const MIN_MAP_ZOOM = 1;
export const MAX_MAP_ZOOM = 19;
