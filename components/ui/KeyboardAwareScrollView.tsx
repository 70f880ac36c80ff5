import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, type ScrollViewProps, TextInput } from 'react-native';

import { spacing } from '@/constants/theme';

// Leaves room for the field's hint or error.
const INPUT_MARGIN = spacing.xxl;

function revealFocusedInput(scrollView: ScrollViewInstance): void {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView.contains(input)) return;

  const inputRect = input.getBoundingClientRect();
  const viewportRect = scrollView.getBoundingClientRect();
  const hiddenHeight = inputRect.bottom + INPUT_MARGIN - viewportRect.bottom;
  // An input taller than the viewport keeps its first line visible.
  const distance = Math.min(hiddenHeight, inputRect.top - viewportRect.top);
  if (distance > 0) scrollView.scrollTo({ y: scrollView.scrollTop + distance });
}

/** A scroll view inside a `KeyboardAvoidingView`. When that shrinks it, iOS leaves the focused input out of view. */
export function KeyboardAwareScrollView({
  ref,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollViewInstance> }): ReactElement {
  const scrollRef = useRef<ScrollViewInstance>(null);
  useImperativeHandle(ref, () => scrollRef.current!, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onKeyboardDidShow={() => scrollRef.current && revealFocusedInput(scrollRef.current)}
      {...scrollViewProps}
    />
  );
}
