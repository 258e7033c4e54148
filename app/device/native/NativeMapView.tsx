import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {
  Camera,
  LatLng,
  MapPressEvent,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import type {Coordinates} from '@tailspan/core/trips/coordinates';
import {
  MapCamera,
  MapMarker,
  MapViewProps,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
} from '../mapView';
import {DARK_MAP_STYLE, LIGHT_MAP_STYLE} from './googleMapStyles';

const CAMERA_ANIMATION_MS = 300;
const ICON_RENDER_TIMEOUT_MS = 500;
const ANCHOR_POINTS = {center: {x: 0.5, y: 0.5}, bottom: {x: 0.5, y: 1}};

const convertToLatLng = ({lat, lon}: Coordinates): LatLng => ({
  latitude: lat,
  longitude: lon,
});

const convertFromLatLng = ({latitude, longitude}: LatLng): Coordinates => ({
  lat: latitude,
  lon: longitude,
});

const convertCamera = ({center, zoom}: MapCamera): Camera => ({
  center: convertToLatLng(center),
  zoom,
  heading: 0,
  pitch: 0,
});

interface NativeMarkerProps {
  marker: MapMarker;
}

const NativeMarker = ({marker}: NativeMarkerProps) => {
  // Tracking rasterizes the icon on every frame, so it ends once the icon is drawn.
  const [isIconDrawn, setIsIconDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsIconDrawn(true),
      ICON_RENDER_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={convertToLatLng(marker.coordinates)}
      anchor={ANCHOR_POINTS[marker.anchor]}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={!isIconDrawn}
      zIndex={marker.onPress ? 1 : 0}
      onPress={() => marker.onPress?.()}>
      {marker.icon}
    </Marker>
  );
};

export const NativeMapView = ({
  targetCamera,
  markers,
  polylines,
  isDark,
  onCameraChange,
  onPress,
}: MapViewProps) => {
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => convertCamera(targetCamera));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateCamera(convertCamera(targetCamera), {
        duration: CAMERA_ANIMATION_MS,
      });
    }
  }, [isReady, targetCamera]);

  const reportCamera = (isGesture: boolean) =>
    mapRef.current?.getCamera().then(
      ({center, zoom = targetCamera.zoom}) =>
        onCameraChange({center: convertFromLatLng(center), zoom}, isGesture),
      // getCamera rejects when the map is unmounted before it answers.
      () => {},
    );

  const handlePress = ({nativeEvent}: MapPressEvent) => {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(convertFromLatLng(nativeEvent.coordinate));
    }
  };

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      minZoomLevel={MIN_MAP_ZOOM}
      maxZoomLevel={MAX_MAP_ZOOM}
      userInterfaceStyle="light"
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      // Android's toolbar would pass a pin's coordinates to the Google Maps app.
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(_region, {isGesture}) =>
        reportCamera(Boolean(isGesture))
      }
      onPress={handlePress}
      // A tap on a lake's or park's label arrives here instead of at onPress.
      onPoiClick={({nativeEvent}) =>
        onPress?.(convertFromLatLng(nativeEvent.coordinate))
      }>
      {polylines.map(({id, coordinates, color, width}, index) => (
        <Polyline
          key={id}
          coordinates={coordinates.map(convertToLatLng)}
          strokeColor={color}
          strokeWidth={width}
          zIndex={index}
        />
      ))}
      {markers.map(marker => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
};
