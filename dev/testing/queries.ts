import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { advanceTime, FRAME_DURATION_MS } from './clock';

/** Each interaction ends with an animation frame, so the response to a request that it sent is rendered. */
export const user = userEvent.setup({ advanceTimers: advanceTime, delay: FRAME_DURATION_MS });

export function findButton(name: string | RegExp): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', { name });
}

/** Waits until the control is enabled, because a press on a disabled one does nothing and would go unnoticed. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Types `time`, in the form `HH:mm`, into the open time picker and confirms it. */
export async function pickTime(time: string): Promise<void> {
  const [hours, minutes] = time.split(':');
  await pressButton('Use keyboard');
  await fireEvent.changeText(screen.getByLabelText('Hour'), hours);
  await fireEvent.changeText(screen.getByLabelText('Minutes'), minutes);
  await pressButton('Done');
}
