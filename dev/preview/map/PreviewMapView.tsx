import type { FeatureCollection } from 'geojson';
import { LngLatBounds, Map as MapLibreMap, type LngLatBoundsLike } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';

import { fontFamilies } from '@/constants/theme';
import type { MapViewProps } from '@/services/map';
import type { Bounds } from '@/utils/geo';

import { inland } from './inland';
import { MapLibreContext } from './MapLibreContext';
import { createStreetLayers, INLAND_SOURCE_ID, STREET_SOURCE_ID } from './streetStyle';

const streets = require('./montevideo.gen.json') as FeatureCollection;

const STREET_BOUNDS = new LngLatBounds([-56.235, -34.94, -56.11, -34.85]);

/** `?map=unavailable` simulates tiles that fail to load. */
const hasTiles = new URLSearchParams(location.search).get('map') !== 'unavailable';

// The rules of MapLibre's style sheet that this map needs. `expo start --no-dev` does not serve imported CSS.
const STYLE_SHEET = `
  .maplibregl-canvas, .maplibregl-marker { position: absolute; top: 0; left: 0; outline: none }
  .maplibregl-interactive { cursor: grab; touch-action: none; user-select: none }`;

function toLngLatBounds({ south, west, north, east }: Bounds): LngLatBoundsLike {
  return [west, south, east, north];
}

function getPaddedBounds(map: MapLibreMap): Bounds {
  const { top = 0, bottom = 0 } = map.getPadding();
  const northWest = map.unproject([0, top]);
  const southEast = map.unproject([map.transform.width, map.transform.height - bottom]);
  return { south: southEast.lat, west: northWest.lng, north: northWest.lat, east: southEast.lng };
}

function fitBounds(map: MapLibreMap, bounds: Bounds, durationMs: number): void {
  const isHidden = map.getContainer().clientHeight === 0;
  if (isHidden) void map.once('resize', () => fitBounds(map, bounds, 0));
  else map.fitBounds(toLngLatBounds(bounds), { duration: durationMs, linear: true });
}

export function PreviewMapView({ ref, insets, colors, children, ...props }: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();

  const [hasStreets, setHasStreets] = useState(true);

  const getProps = useEffectEvent(() => props);
  useEffect(() => {
    const newMap = new MapLibreMap({
      container: containerRef.current!,
      style: { version: 8, sources: {}, layers: [] },
      bounds: toLngLatBounds(getProps().initialBounds),
      interactive: getProps().isInteractive,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      maxZoom: 19,
    });
    newMap.touchZoomRotate.disableRotation();
    newMap.on('load', () => {
      newMap.addSource(STREET_SOURCE_ID, { type: 'geojson', data: streets, maxzoom: 14, tolerance: 0.1 });
      newMap.addSource(INLAND_SOURCE_ID, { type: 'geojson', data: inland });
      setMap(newMap);
      getProps().onReady();
      if (hasTiles) getProps().onLoad();
    });
    // Screenshots wait for this attribute to disappear.
    const setIsDrawing = (isDrawing: boolean): boolean =>
      newMap.getContainer().toggleAttribute('data-drawing', isDrawing);
    setIsDrawing(true);
    newMap.on('dataloading', () => setIsDrawing(true));
    newMap.on('movestart', () => setIsDrawing(true));
    newMap.on('idle', () => setIsDrawing(false));
    newMap.on('moveend', () => getProps().onBoundsChange(getPaddedBounds(newMap)));
    newMap.on('moveend', () => setHasStreets(STREET_BOUNDS.contains(newMap.getCenter())));
    newMap.on('contextmenu', ({ lngLat }) => getProps().onLongPress?.({ lat: lngLat.lat, lon: lngLat.lng }));
    // The children remove their layers after this cleanup, and need the map's style for it.
    return () => queueMicrotask(() => newMap.remove());
  }, []);

  useEffect(() => {
    if (!map || !hasTiles) return;
    const layers = createStreetLayers(colors);
    const [lowestOverlayId] = map.getLayersOrder();
    layers.forEach((layer) => map.addLayer(layer, lowestOverlayId));
    return () => layers.forEach((layer) => map.removeLayer(layer.id));
  }, [map, colors]);

  useEffect(() => {
    map?.setPadding({ top: insets.top, bottom: insets.bottom, left: 0, right: 0 });
  }, [map, insets.top, insets.bottom]);

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds, durationMs) => map && fitBounds(map, bounds, durationMs),
  }));

  return (
    <div style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}>
      <style>{STYLE_SHEET}</style>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0, overflow: 'clip' }} />
      <span
        style={{
          position: 'absolute',
          left: 10,
          bottom: insets.bottom + 4,
          font: `9px ${fontFamilies.regular}`,
          color: colors.label,
        }}
      >
        {hasStreets ? '© OpenStreetMap contributors' : 'Preview map: Montevideo only · © OpenStreetMap contributors'}
      </span>
      {map && <MapLibreContext value={map}>{children}</MapLibreContext>}
    </div>
  );
}
