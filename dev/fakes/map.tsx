import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapCircleProps, MapMarkerProps, MapPolylineProps, MapService, MapViewProps } from '@/services/map';

function FakeMarker({ coordinate: { lat, lon }, label, onPress, children }: MapMarkerProps): ReactElement {
  return (
    <Pressable
      testID="map-marker"
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      onPress={onPress}
      {...{ lat, lon }}
    >
      {children}
    </Pressable>
  );
}

function FakeCircle(props: MapCircleProps): ReactElement {
  return <View testID="map-circle" {...props} />;
}

function FakePolyline(props: MapPolylineProps): ReactElement {
  return <View testID="map-polyline" {...props} />;
}

/**
 * Renders each map primitive as a view that carries its props. A test long-presses the map with
 * `fireEvent(screen.getByTestId('map-view'), 'longPress', coordinate)`.
 */
export function createFakeMap({ hasTiles = true } = {}): MapService {
  function FakeMapView({ ref, onReady, onLoad, children, ...props }: MapViewProps): ReactElement {
    useImperativeHandle(ref, () => ({ fitBounds: (bounds) => props.onBoundsChange(bounds) }));

    const finishLoading = useEffectEvent(() => {
      onReady();
      if (hasTiles) onLoad();
    });
    useEffect(() => finishLoading(), []);

    return (
      <View testID="map-view" {...props}>
        {children}
      </View>
    );
  }

  return { View: FakeMapView, Marker: FakeMarker, Circle: FakeCircle, Polyline: FakePolyline };
}
