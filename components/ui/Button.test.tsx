import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

it('ignores presses while loading', async () => {
  const onPress = jest.fn();
  await render(<Button loading label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
