import { screen } from '@testing-library/react-native';

import { buildMap, buildMapWorker, buildPoint, buildPositionEvent } from '@/dev/api/mapFixtures';
import { advanceTime } from '@/dev/testing/clock';
import { renderApp } from '@/dev/testing/renderApp';

const mockRenderedTexts: unknown[] = [];

// Every pin, cluster, row and control contains a Text, so its renders stand for theirs.
jest.mock('@/components/ui/Text', () => {
  const { Text } = jest.requireActual('@/components/ui/Text');
  return {
    Text: (props) => {
      mockRenderedTexts.push(props.children);
      return <Text {...props} />;
    },
  };
});

it("renders only the worker's own pin and row for a position event among 500 workers", async () => {
  const timeMs = Date.now() - 30_000;
  const otherWorkers = Array.from({ length: 499 }, (_, index) =>
    buildMapWorker({
      membershipId: `membership-${index}`,
      displayName: `Worker ${index}`,
      lastPoint: buildPoint({ northM: 10_000 + (index % 25) * 500, eastM: Math.floor(index / 25) * 500, timeMs }),
    }),
  );
  const workers = [buildMapWorker({ lastPoint: buildPoint({ timeMs }) }), ...otherWorkers];
  const { services } = await renderApp({ data: { map: buildMap({ workers }) } });
  await advanceTime(1000);
  const lastPoint = buildPoint({ northM: 50 });
  mockRenderedTexts.length = 0;

  services.events.emitEvent(buildPositionEvent({ lastPoint }));
  await advanceTime(250);

  const pinTexts = ['MS', 'Mateo', '0 s'];
  const rowTexts = ['MS', 'Mateo Silva', 'Started 10:19 · updated 0 s ago', 'On shift'];
  expect(mockRenderedTexts.toSorted()).toEqual([...pinTexts, ...rowTexts].toSorted());
  expect(screen.getByLabelText(/Position of Mateo Silva/)).toHaveProp('lat', lastPoint.lat);
});
