import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextInput } from 'react-native';

import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

/** The scroll view spans 100 to 400 and is scrolled by 50. Returns its scrollTo mock. */
async function showKeyboard(inputRect, { containsInput = true } = {}) {
  const ref = createRef();
  await render(<KeyboardAwareScrollView ref={ref} testID="scroll-view" />);
  Object.assign(ref.current, {
    contains: () => containsInput,
    getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
    scrollTop: 50,
    scrollTo: jest.fn(),
  });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ getBoundingClientRect: () => inputRect });

  await fireEvent(screen.getByTestId('scroll-view'), 'keyboardDidShow');
  return ref.current.scrollTo;
}

it('scrolls a covered input and its message into view', async () => {
  expect(await showKeyboard({ top: 450, bottom: 500 })).toHaveBeenCalledWith({ y: 182 });
});

it('keeps the top of a tall input in view', async () => {
  expect(await showKeyboard({ top: 200, bottom: 700 })).toHaveBeenCalledWith({ y: 150 });
});

it('does not scroll for a visible input', async () => {
  expect(await showKeyboard({ top: 150, bottom: 200 })).not.toHaveBeenCalled();
});

it('does not scroll for the input of a sheet above it', async () => {
  expect(await showKeyboard({ top: 450, bottom: 500 }, { containsInput: false })).not.toHaveBeenCalled();
});
