import type {Coordinates} from '@tailspan/core/trips/coordinates';
import {useCallback, useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {type MapCamera, MAX_MAP_ZOOM, MIN_MAP_ZOOM} from '../../device/mapView';
import {fitCamera, getDrawnBounds, type Size} from './cameraGeometry';

/** Keeps a map fitted to fitCoordinates, which must be memoized, until the angler moves it. */
export const useMapViewport = (fitCoordinates: Coordinates[]) => {
  const [{width, height}, setSize] = useState<Size>({width: 0, height: 0});
  const fittedCamera = useMemo(
    () => fitCamera(width > 0 ? fitCoordinates : [], {width, height}),
    [fitCoordinates, width, height],
  );
  const [override, setOverride] = useState<{camera?: MapCamera}>({});
  const [reportedCamera, setReportedCamera] = useState<MapCamera>();
  // The copy makes each refit a new target, to which the map moves again.
  const targetCamera = useMemo(
    () => override.camera ?? {...fittedCamera},
    [override, fittedCamera],
  );
  const camera = reportedCamera ?? targetCamera;
  const drawnBounds = useMemo(
    () => getDrawnBounds(camera, {width, height}),
    [camera, width, height],
  );

  return {
    size: {width, height},
    camera,
    targetCamera,
    drawnBounds,
    refitCamera: useCallback(() => setOverride({}), []),
    moveCamera: ({
      center = camera.center,
      zoom = camera.zoom,
    }: Partial<MapCamera>) =>
      setOverride({
        camera: {
          center,
          zoom: Math.max(MIN_MAP_ZOOM, Math.min(MAX_MAP_ZOOM, zoom)),
        },
      }),
    onCameraChange: (newCamera: MapCamera, isGesture: boolean) => {
      setReportedCamera(newCamera);
      if (isGesture) {
        setOverride({camera: targetCamera});
      }
    },
    onLayout: ({nativeEvent: {layout}}: LayoutChangeEvent) => {
      // A hidden screen can report an empty layout.
      if (layout.width > 0 && layout.height > 0) {
        setSize(layout);
      }
    },
  };
};

export type MapViewport = ReturnType<typeof useMapViewport>;
