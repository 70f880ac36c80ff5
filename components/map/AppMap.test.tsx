import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createFakeMap } from '@/dev/fakes/map';
import { ServicesContext } from '@/hooks/useServices';
import { createI18n } from '@/locales/i18n';
import { getBoundsCenter, offsetCoordinate } from '@/utils/geo';

import { AppMap } from './AppMap';

jest.mock('@/hooks/useAccount', () => ({ useCompany: () => ({ mapCenter: { lat: -34.9, lon: -56.2 } }) }));

const services = { map: createFakeMap(), connectivity: { isOnline: () => true } };
const i18n = createI18n('en');
const START = { lat: -34.88, lon: -56.16 };
const MOVED = offsetCoordinate(START, 2000);

async function renderMap(props = {}) {
  const onBoundsChange = jest.fn();
  const buildMap = (coordinate) => (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <AppMap label="Map" fitLabel="Show everyone" focus={[coordinate]} onBoundsChange={onBoundsChange} {...props} />
      </I18nextProvider>
    </ServicesContext>
  );
  await render(buildMap(START));
  onBoundsChange.mockClear();
  return { onBoundsChange, moveFocus: () => screen.rerender(buildMap(MOVED)) };
}

it('follows a moving focus', async () => {
  const { moveFocus, onBoundsChange } = await renderMap();

  await moveFocus();

  expect(getBoundsCenter(onBoundsChange.mock.lastCall[0]).lat).toBeCloseTo(MOVED.lat, 3);
});

it('offers the fit button instead of following after a pan', async () => {
  const { moveFocus } = await renderMap();
  await fireEvent(screen.getByTestId('map-view'), 'boundsChange', {
    south: -34.7,
    west: -56,
    north: -34.6,
    east: -55.9,
  });

  await moveFocus();

  expect(screen.getByRole('button', { name: 'Show everyone' })).toBeOnTheScreen();
});

it('does not follow while the user touches the map', async () => {
  const { moveFocus, onBoundsChange } = await renderMap();
  await fireEvent(screen.getByLabelText('Map'), 'touchStart');

  await moveFocus();

  expect(onBoundsChange).not.toHaveBeenCalled();
});

it('repeats the latest fit when the view is recreated', async () => {
  const { onBoundsChange } = await renderMap();

  await fireEvent(screen.getByTestId('map-view'), 'ready');

  expect(onBoundsChange).toHaveBeenCalledTimes(1);
});

it("keeps the user's camera when the view is recreated", async () => {
  const { onBoundsChange } = await renderMap();
  await fireEvent(screen.getByLabelText('Map'), 'touchStart');

  await fireEvent(screen.getByTestId('map-view'), 'ready');

  expect(onBoundsChange).not.toHaveBeenCalled();
});

it('drops insets that cover the whole view', async () => {
  await renderMap({ insets: { top: 100, bottom: 176 } });

  await fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 360, height: 260 } } });

  expect(screen.getByTestId('map-view').props.insets).toEqual({ top: 0, bottom: 0 });
});

it('passes the touches on a static map to its parent', async () => {
  await renderMap({ isInteractive: false });

  expect(screen.getByLabelText('Map')).toHaveStyle({ pointerEvents: 'none' });
});
