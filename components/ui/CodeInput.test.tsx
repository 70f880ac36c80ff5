import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeInput } from './CodeInput';

async function enterCode(text, props = {}) {
  const onComplete = jest.fn();
  await render(
    <CodeInput label="Code" kind="numeric" value="" onChange={jest.fn()} onComplete={onComplete} {...props} />,
  );
  await fireEvent.changeText(screen.getByLabelText('Code'), text);
  return onComplete;
}

it('completes a pasted code that contains a space', async () => {
  expect(await enterCode('482 913')).toHaveBeenCalledWith('482913');
});

it('normalizes the case and hyphen of an alphanumeric code', async () => {
  expect(await enterCode('k7m-2qx', { kind: 'alphanumeric' })).toHaveBeenCalledWith('K7M2QX');
});

it('does not complete before the last character', async () => {
  expect(await enterCode('48291')).not.toHaveBeenCalled();
});

it('does not complete again when a seventh character is typed', async () => {
  expect(await enterCode('4829137', { value: '482913' })).not.toHaveBeenCalled();
});

it('ignores input while disabled', async () => {
  expect(await enterCode('482913', { disabled: true })).not.toHaveBeenCalled();
});
