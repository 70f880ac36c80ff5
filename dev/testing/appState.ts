import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createEmitter } from '@/utils/emitter';

const changes = createEmitter<AppStateStatus>();

// React Native's Jest preset replaces addEventListener with a mock that never calls its listener.
jest.mocked(AppState).addEventListener.mockImplementation((type, listener) => ({
  remove: changes.subscribe(listener),
}));

/** Moves the rendered app to the foreground (`active`) or the background. */
export async function setAppState(status: AppStateStatus): Promise<void> {
  await act(() => changes.emit(status));
}
