import { useIsFocused } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, PixelRatio, Platform, Text } from 'react-native';

import { darkTheme } from '@/constants/theme';
import { offsetCoordinate } from '@/utils/geo';

import { createNativeMap } from './map';

const mockCommands = { animateToRegion: jest.fn(), redraw: jest.fn() };

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn(() => true) }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const createComponent = (testID) =>
    function NativeComponent({ ref, ...props }) {
      useImperativeHandle(ref, () => mockCommands);
      return <View testID={testID} {...props} />;
    };
  return {
    __esModule: true,
    default: createComponent('MapView'),
    Circle: createComponent('Circle'),
    Marker: createComponent('Marker'),
    Polyline: createComponent('Polyline'),
    PROVIDER_GOOGLE: 'google',
  };
});

const coordinate = { lat: 40, lon: -3 };
const bounds = { south: 39, west: -5, north: 41, east: -1 };
const region = { latitude: 40, longitude: -3, latitudeDelta: 2, longitudeDelta: 4 };
const map = createNativeMap({ hasIosGoogleMapsKey: true });

async function renderMapView({ hasIosGoogleMapsKey = true } = {}) {
  const { View: MapView } = createNativeMap({ hasIosGoogleMapsKey });
  const props = {
    ref: createRef(),
    onReady: jest.fn(),
    onLoad: jest.fn(),
    onBoundsChange: jest.fn(),
    onLongPress: jest.fn(),
  };
  const colors = { ...darkTheme.map, label: darkTheme.colors.textSecondary };
  const buildView = () => (
    <MapView {...props} initialBounds={bounds} insets={{ top: 100, bottom: 300 }} colors={colors} isDark isInteractive>
      <map.Circle center={coordinate} radiusM={150} />
      {buildMarker()}
    </MapView>
  );

  async function refocusScreen() {
    for (const isFocused of [false, true]) {
      useIsFocused.mockReturnValue(isFocused);
      await screen.rerender(buildView());
    }
  }

  await render(buildView());
  return { ...props, refocusScreen, nativeView: screen.getByTestId('MapView') };
}

function buildMarker(props = {}) {
  return (
    <map.Marker coordinate={coordinate} width={100} height={80} anchorY={20} contentKey="5 s" label="Mateo" {...props}>
      <Text>MS</Text>
    </map.Marker>
  );
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('View', () => {
  it('uses Google Maps when the iOS key is configured', async () => {
    const { nativeView } = await renderMapView();

    expect(nativeView.props.provider).toBe('google');
  });

  it('uses the default provider only on iOS without the key', async () => {
    const { nativeView } = await renderMapView({ hasIosGoogleMapsKey: false });

    expect(nativeView.props.provider).toBe(Platform.OS === 'ios' ? undefined : 'google');
  });

  it('reports Google Maps as loaded only after its tiles are drawn', async () => {
    const { nativeView, onLoad } = await renderMapView();
    await fireEvent(nativeView, 'mapReady');
    expect(onLoad).not.toHaveBeenCalled();

    await fireEvent(nativeView, 'mapLoaded');

    expect(onLoad).toHaveBeenCalled();
  });

  it('reports Apple Maps as loaded when it is ready', async () => {
    const { nativeView, onLoad } = await renderMapView({ hasIosGoogleMapsKey: false });

    await fireEvent(nativeView, 'mapReady');

    expect(onLoad).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  it('animates to the region of the given bounds', async () => {
    const { ref } = await renderMapView();

    ref.current.fitBounds(bounds, 300);

    expect(mockCommands.animateToRegion).toHaveBeenCalledWith(region, 300);
  });

  it('reports a region as bounds', async () => {
    const { nativeView, onBoundsChange } = await renderMapView();

    await fireEvent(nativeView, 'regionChangeComplete', region);

    expect(onBoundsChange).toHaveBeenCalledWith(bounds);
  });

  it('replaces the native view on Android when its screen regains the focus', async () => {
    const { nativeView, refocusScreen } = await renderMapView();

    await refocusScreen();

    expect(screen.getByTestId('MapView') !== nativeView).toBe(Platform.OS === 'android');
  });

  it('starts a replaced view at the last region', async () => {
    const { nativeView, refocusScreen } = await renderMapView();
    const pannedRegion = { ...region, latitude: 42 };
    await fireEvent(nativeView, 'regionChangeComplete', pannedRegion);

    await refocusScreen();

    expect(screen.getByTestId('MapView').props.initialRegion).toEqual(pannedRegion);
  });

  it('remounts its children when a reattached map is ready again', async () => {
    const { nativeView } = await renderMapView();
    await fireEvent(nativeView, 'mapReady');
    const firstCircle = screen.getByTestId('Circle');

    await fireEvent(nativeView, 'mapReady');

    expect(screen.getByTestId('Circle')).not.toBe(firstCircle);
  });

  it('reports the coordinate of a long press', async () => {
    const { nativeView, onLongPress } = await renderMapView();

    await fireEvent(nativeView, 'longPress', { nativeEvent: { coordinate: { latitude: 40, longitude: -3 } } });

    expect(onLongPress).toHaveBeenCalledWith(coordinate);
  });
});

describe('Marker', () => {
  it('anchors at anchorY on both providers', async () => {
    await render(buildMarker());

    expect(screen.getByTestId('Marker').props).toMatchObject({
      anchor: { x: 0.5, y: 0.25 },
      centerOffset: { x: 0, y: 20 },
    });
  });

  it.each([
    ['has its label as its title while a screen reader runs', true, 'Mateo'],
    ['has no title, and so no callout, without a screen reader', false, undefined],
  ])('%s', async (_, isScreenReaderEnabled, expectedTitle) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(isScreenReaderEnabled);
    const { nativeView } = await renderMapView();

    await fireEvent(nativeView, 'mapReady');

    expect(screen.getByTestId('Marker').props.title).toBe(expectedTitle);
  });

  it('does not track view changes', async () => {
    await render(buildMarker());

    expect(screen.getByTestId('Marker').props.tracksViewChanges).toBe(false);
  });

  it.each([
    ['redraws its bitmap when contentKey changes', { contentKey: '10 s' }, 1],
    ['keeps its bitmap when it moves', { coordinate: offsetCoordinate(coordinate, 50) }, 0],
  ])('%s', async (_, changedProps, expectedCount) => {
    await render(buildMarker());
    jest.runOnlyPendingTimers();
    mockCommands.redraw.mockClear();

    await screen.rerender(buildMarker(changedProps));
    jest.runOnlyPendingTimers();

    expect(mockCommands.redraw).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('Polyline', () => {
  it('gives Google Maps a dash length in metres on iOS and in pixels on Android', async () => {
    await render(
      <map.Polyline coordinates={[coordinate, offsetCoordinate(coordinate, 6000)]} color="white" width={2} isDashed />,
    );

    const [dashLength] = screen.getByTestId('Polyline').props.lineDashPattern;
    expect(dashLength).toBeCloseTo(Platform.OS === 'ios' ? 50 : 5 * PixelRatio.get());
  });
});
