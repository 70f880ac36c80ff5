import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Whether the Jest project's platform has a back button. */
export const HAS_BACK_BUTTON = Platform.OS === 'android';

const handlers = new Set<() => unknown>();

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((type, listener) => {
  const handler = listener as () => unknown;
  handlers.add(handler);
  return { remove: () => handlers.delete(handler) };
});

/** Calls the handlers as Android does: newest first, until one consumes the press. */
export async function pressBackButton(): Promise<void> {
  await act(() => [...handlers].reverse().some((handler) => handler()));
}
