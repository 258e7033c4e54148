import {geoMercator, geoPath} from 'd3-geo';
import {pointer} from 'd3-selection';
import {CSSProperties, MouseEvent, useId, useRef} from 'react';
import type {MapMarker, MapViewProps} from '../../../../app/device/mapView';
import {getWorldSize} from '../../../../app/views/map/mercator';
import {Basemap} from './Basemap';
import {useMapGestures} from './useMapGestures';

const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  isolation: 'isolate',
  cursor: 'grab',
  userSelect: 'none',
};

const getMarkerStyle = (
  {anchor, onPress}: MapMarker,
  [left, top]: [number, number],
): CSSProperties => ({
  position: 'absolute',
  left,
  top,
  zIndex: onPress ? 1 : 0,
  transform: `translate(-50%, ${anchor === 'bottom' ? '-100%' : '-50%'})`,
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
  pointerEvents: onPress ? 'auto' : 'none',
});

/** A vector map drawn from bundled data. It makes no network request. */
export const BrowserMapView = (props: MapViewProps) => {
  const {markers, polylines, isDark, onPress} = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const gridId = useId();
  const {size, camera} = useMapGestures(containerRef, props);
  const projection = geoMercator()
    .scale(getWorldSize(camera.zoom) / (2 * Math.PI))
    .rotate([-camera.center.lon, 0])
    .center([0, camera.center.lat])
    .translate([size.width / 2, size.height / 2])
    .precision(0)
    .clipExtent([
      [-10, -10],
      [size.width + 10, size.height + 10],
    ]);
  const drawPath = geoPath(projection);

  const handleClick = (event: MouseEvent) => {
    const [lon, lat] = projection.invert!(
      pointer(event.nativeEvent, containerRef.current),
    )!;
    onPress?.({lat, lon});
  };

  return (
    <div ref={containerRef} style={CONTAINER_STYLE} data-testid="map">
      <svg width="100%" height="100%" onClick={handleClick} aria-hidden>
        {size.width > 0 && (
          <Basemap
            projection={projection}
            camera={camera}
            height={size.height}
            gridId={gridId}
            isDark={isDark}
          />
        )}
        {polylines.map(({id, coordinates, color, width}) => (
          <path
            key={id}
            data-testid="map-polyline"
            d={
              drawPath({
                type: 'LineString',
                coordinates: coordinates.map(({lat, lon}) => [lon, lat]),
              }) ?? ''
            }
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </svg>
      {markers.map(marker => (
        <button
          key={marker.id}
          type="button"
          role={marker.onPress ? 'button' : 'img'}
          tabIndex={marker.onPress ? 0 : -1}
          aria-label={marker.accessibilityLabel}
          style={getMarkerStyle(
            marker,
            projection([marker.coordinates.lon, marker.coordinates.lat])!,
          )}
          onClick={marker.onPress}>
          {marker.icon}
        </button>
      ))}
    </div>
  );
};
