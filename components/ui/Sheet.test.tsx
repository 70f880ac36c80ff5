import { screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderComponent } from '@/dev/testing/renderComponent';

import { Button } from './Button';
import { useConfirm } from './ConfirmProvider';
import { Sheet } from './Sheet';

function DeleteButton({ onAnswer }) {
  const confirmAction = useConfirm();
  const options = { title: 'Delete?', message: 'This is permanent.', confirmLabel: 'Confirm' };
  return <Button label="Delete" onPress={() => confirmAction(options).then(onAnswer)} />;
}

it("consumes Android's back button to dismiss", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onDismiss = jest.fn();
  await renderComponent(<Sheet visible title="Options" onDismiss={onDismiss} />);
  const [, handleBackPress] = addEventListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it.each([
  ['Confirm', true],
  ['Cancel', false],
])('resolves a confirmation opened from its content when %s is pressed', async (buttonName, expected) => {
  const onAnswer = jest.fn();
  await renderComponent(
    <Sheet visible title="Options" onDismiss={jest.fn()}>
      <DeleteButton onAnswer={onAnswer} />
    </Sheet>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await userEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(onAnswer).toHaveBeenCalledWith(expected);
});
