import { screen } from '@testing-library/react-native';

import { HAS_BACK_BUTTON, pressBackButton } from '@/dev/testing/backButton';
import { pressButton } from '@/dev/testing/queries';
import { renderComponent } from '@/dev/testing/renderComponent';

import { Button } from './Button';
import { useConfirm } from './ConfirmProvider';
import { Sheet } from './Sheet';

function DeleteButton({ onAnswer }) {
  const confirmAction = useConfirm();
  const options = { title: 'Delete?', message: 'This is permanent.', confirmLabel: 'Confirm' };
  return <Button label="Delete" onPress={() => confirmAction(options).then(onAnswer)} />;
}

async function renderSheet() {
  const callbacks = { onAnswer: jest.fn(), onDismiss: jest.fn() };
  await renderComponent(
    <>
      <Button label="Save" onPress={jest.fn()} />
      <Sheet visible title="Options" onDismiss={callbacks.onDismiss}>
        <DeleteButton onAnswer={callbacks.onAnswer} />
      </Sheet>
    </>,
  );
  return callbacks;
}

it("is dismissed by Android's back button", async () => {
  const { onDismiss } = await renderSheet();

  await pressBackButton();

  expect(onDismiss).toHaveBeenCalledTimes(HAS_BACK_BUTTON ? 1 : 0);
});

it("leaves Android's back button to a confirmation above it", async () => {
  const { onDismiss } = await renderSheet();
  await pressButton('Delete');

  await pressBackButton();

  expect(onDismiss).not.toHaveBeenCalled();
});

it.each([
  ['Confirm', true],
  ['Cancel', false],
])('resolves a confirmation opened from its content when %s is pressed', async (buttonName, expected) => {
  const { onAnswer } = await renderSheet();

  await pressButton('Delete');
  await pressButton(buttonName);

  expect(onAnswer).toHaveBeenCalledWith(expected);
});

describe('screen readers', () => {
  it('cannot reach the screen below it', async () => {
    await renderSheet();

    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  it('cannot reach it below a confirmation', async () => {
    await renderSheet();

    await pressButton('Delete');

    expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
  });

  it('reach it again after the confirmation', async () => {
    await renderSheet();
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
  });
});
