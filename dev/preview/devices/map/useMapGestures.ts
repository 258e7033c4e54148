import {select} from 'd3-selection';
import {D3ZoomEvent, zoom, zoomIdentity, ZoomTransform} from 'd3-zoom';
import {RefObject, useEffect, useEffectEvent, useState} from 'react';
import {
  MapCamera,
  MapViewProps,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
} from '../../../../app/device/mapView';
import {
  getWorldSize,
  projectToWorld,
  unprojectFromWorld,
  WORLD_SIZE_AT_ZOOM_0,
} from '../../../../app/views/map/mercator';

interface Size {
  width: number;
  height: number;
}

const convertToTransform = (camera: MapCamera, {width, height}: Size) => {
  const {x, y} = projectToWorld(camera.center);
  return zoomIdentity
    .translate(width / 2, height / 2)
    .scale(getWorldSize(camera.zoom))
    .translate(-x, -y);
};

const convertToCamera = (
  transform: ZoomTransform,
  {width, height}: Size,
): MapCamera => {
  const [x, y] = transform.invert([width / 2, height / 2]);
  return {
    center: unprojectFromWorld({x, y}),
    zoom: Math.log2(transform.k / WORLD_SIZE_AT_ZOOM_0),
  };
};

/** Tracks the element's size, and the camera under drags, pinches and the wheel. */
export const useMapGestures = (
  elementRef: RefObject<HTMLDivElement | null>,
  {targetCamera, onCameraChange}: MapViewProps,
) => {
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  const [camera, setCamera] = useState(targetCamera);
  const getCamera = useEffectEvent(() => camera);
  const reportCamera = useEffectEvent(onCameraChange);
  const [previousTarget, setPreviousTarget] = useState(targetCamera);
  if (previousTarget !== targetCamera) {
    setPreviousTarget(targetCamera);
    setCamera(targetCamera);
  }

  useEffect(() => reportCamera(targetCamera, false), [targetCamera]);

  useEffect(() => {
    const observer = new ResizeObserver(([{contentRect}]) =>
      setSize({width: contentRect.width, height: contentRect.height}),
    );
    observer.observe(elementRef.current!);
    return () => observer.disconnect();
  }, [elementRef]);

  useEffect(() => {
    type ZoomEvent = D3ZoomEvent<HTMLDivElement, unknown>;
    const behavior = zoom<HTMLDivElement, unknown>().scaleExtent([
      getWorldSize(MIN_MAP_ZOOM),
      getWorldSize(MAX_MAP_ZOOM),
    ]);
    select(elementRef.current!)
      .call(behavior)
      .call(behavior.transform, convertToTransform(getCamera(), size));
    behavior
      .on('zoom', ({transform}: ZoomEvent) =>
        setCamera(convertToCamera(transform, size)),
      )
      .on('end', ({transform}: ZoomEvent) =>
        reportCamera(convertToCamera(transform, size), true),
      );
  }, [elementRef, size, targetCamera]);

  return {size, camera};
};
