import type { Geometry } from 'geojson';
import { Marker, type FillLayerSpecification, type GeoJSONSource, type LineLayerSpecification } from 'maplibre-gl';
import { useEffect, useId, useMemo, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';

import type { MapCircleProps, MapMarkerProps, MapPolylineProps } from '@/services/map';
import { offsetCoordinate } from '@/utils/geo';

import { useMapLibreMap } from './MapLibreContext';

const CIRCLE_VERTEX_COUNT = 64;

type LayerStyle = Omit<FillLayerSpecification, 'id' | 'source'> | Omit<LineLayerSpecification, 'id' | 'source'>;

function useGeometryLayers(geometry: Geometry, layerStyles: LayerStyle[]): void {
  const map = useMapLibreMap();
  const source = useId();

  useEffect(() => {
    const layers = layerStyles.map((style) => ({ ...style, id: `${source}${style.type}`, source }));
    map.addSource(source, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    layers.forEach((layer) => map.addLayer(layer));
    return () => {
      layers.forEach((layer) => map.removeLayer(layer.id));
      map.removeSource(source);
    };
  }, [map, source, layerStyles]);

  useEffect(() => {
    map.getSource<GeoJSONSource>(source)?.setData(geometry);
  }, [map, source, layerStyles, geometry]);
}

export function PreviewCircle({ center: { lat, lon }, radiusM, strokeColor, fillColor }: MapCircleProps): null {
  const geometry = useMemo((): Geometry => {
    const ring = Array.from({ length: CIRCLE_VERTEX_COUNT + 1 }, (_, index) => {
      const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
      const vertex = offsetCoordinate({ lat, lon }, radiusM * Math.sin(angle), radiusM * Math.cos(angle));
      return [vertex.lon, vertex.lat];
    });
    return { type: 'Polygon', coordinates: [ring] };
  }, [lat, lon, radiusM]);
  const layerStyles = useMemo(
    (): LayerStyle[] => [
      { type: 'fill', paint: { 'fill-color': fillColor } },
      { type: 'line', paint: { 'line-color': strokeColor, 'line-width': 1.5 } },
    ],
    [fillColor, strokeColor],
  );
  useGeometryLayers(geometry, layerStyles);
  return null;
}

export function PreviewPolyline({ coordinates, color, width, isDashed }: MapPolylineProps): null {
  const geometry = useMemo(
    (): Geometry => ({ type: 'LineString', coordinates: coordinates.map(({ lat, lon }) => [lon, lat]) }),
    [coordinates],
  );
  const layerStyles = useMemo(
    (): LayerStyle[] => [
      {
        type: 'line',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': color, 'line-width': width, ...(isDashed && { 'line-dasharray': [1, 2.2] }) },
      },
    ],
    [color, width, isDashed],
  );
  useGeometryLayers(geometry, layerStyles);
  return null;
}

export function PreviewMarker({
  coordinate: { lat, lon },
  width,
  height,
  anchorY = height / 2,
  zIndex = 0,
  label,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const map = useMapLibreMap();
  const [marker] = useState(() =>
    new Marker({ element: document.createElement('div'), anchor: 'top' }).setLngLat([lon, lat]),
  );

  useEffect(() => {
    marker.addTo(map);
    // addTo makes the element a button named "Map marker"; the content has its own role and label.
    marker.getElement().removeAttribute('role');
    marker.getElement().removeAttribute('aria-label');
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setLngLat([lon, lat]).setOffset([0, -anchorY]);
    marker.getElement().style.setProperty('z-index', String(zIndex));
  }, [marker, lat, lon, anchorY, zIndex]);

  return createPortal(
    onPress ? (
      <Pressable testID="map-marker" role="button" aria-label={label} onPress={onPress} style={{ width, height }}>
        {children}
      </Pressable>
    ) : (
      <View testID="map-marker" role="img" aria-label={label} style={{ width, height }}>
        {children}
      </View>
    ),
    marker.getElement(),
  );
}
