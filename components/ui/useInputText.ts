import { useState } from 'react';

export interface InputTextProps {
  value: string;
  onChangeText: (text: string) => void;
}

/**
 * Mirrors `value` in local state. Inside a sheet or dialog, props cross a portal and arrive one render after the
 * keystroke; without the mirror, the native input would revert to the previous `value` and lose its cursor position.
 */
export function useInputText({ value, onChangeText }: InputTextProps): InputTextProps {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return {
    value: text,
    onChangeText: (nextText) => {
      setText(nextText);
      onChangeText(nextText);
    },
  };
}
