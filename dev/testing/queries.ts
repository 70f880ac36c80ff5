import { fireEvent, screen } from '@testing-library/react-native';

export function findButton(name: string | RegExp): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', { name });
}

/** Types `time`, in the form `HH:mm`, into the open time picker and confirms it. */
export async function pickTime(time: string): Promise<void> {
  const [hours, minutes] = time.split(':');
  await fireEvent.press(await screen.findByLabelText('toggle keyboard'));
  const [hoursInput, minutesInput] = screen.getAllByDisplayValue(/^\d\d?$/);
  await fireEvent.changeText(hoursInput, hours);
  await fireEvent.changeText(minutesInput, minutes);
  await fireEvent.press(screen.getByText('Done'));
}
