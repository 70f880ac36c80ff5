import BottomSheet from '@gorhom/bottom-sheet';

import { HAS_BACK_BUTTON, pressBackButton } from '@/dev/testing/backButton';
import { renderComponent } from '@/dev/testing/renderComponent';

import { MapDrawer } from './MapDrawer';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const HEIGHTS = { collapsed: 88, default: 300, expanded: 600 };

async function pressBackAt(position) {
  const snapToIndex = jest.spyOn(BottomSheet.prototype, 'snapToIndex').mockClear();
  await renderComponent(<MapDrawer heights={HEIGHTS} position={position} onPositionChange={jest.fn()} />);
  await pressBackButton();
  return snapToIndex;
}

it("returns an expanded drawer to its default position on Android's back button", async () => {
  const snapToIndex = await pressBackAt('expanded');

  expect(snapToIndex.mock.calls).toEqual(HAS_BACK_BUTTON ? [[1]] : []);
});

it("leaves Android's back button to navigation in the default position", async () => {
  expect(await pressBackAt('default')).not.toHaveBeenCalled();
});
