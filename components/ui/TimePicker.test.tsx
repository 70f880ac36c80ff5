import { fireEvent, screen } from '@testing-library/react-native';

import { findButton, pressButton, user } from '@/dev/testing/queries';
import { renderComponent } from '@/dev/testing/renderComponent';

import { TimePicker } from './TimePicker';

async function openKeyboardMode() {
  const onConfirm = jest.fn();
  await renderComponent(<TimePicker label="Due time" value="09:25" onConfirm={onConfirm} onDismiss={jest.fn()} />);
  await pressButton('Use keyboard');
  return onConfirm;
}

it('empties a focused field, so that typing replaces its digits', async () => {
  await openKeyboardMode();

  await fireEvent(screen.getByLabelText('Minutes'), 'focus');

  expect(screen.getByPlaceholderText('25')).toHaveDisplayValue('');
});

it('confirms a typed hour with the unchanged minutes', async () => {
  const onConfirm = await openKeyboardMode();

  await user.paste(screen.getByLabelText('Hour'), '7');
  await pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith('07:25');
});

it.each([
  ['Hour', '24'],
  ['Minutes', '60'],
])('rejects %s %s', async (label, digits) => {
  await openKeyboardMode();

  await user.paste(screen.getByLabelText(label), digits);

  expect(screen.getByText('Enter a time from 00:00 to 23:59')).toBeOnTheScreen();
  expect(await findButton('Done')).toBeDisabled();
});
