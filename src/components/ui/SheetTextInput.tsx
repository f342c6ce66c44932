import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The sheet's index rises from -1 to 0 while it slides in. */
const MIN_OPEN_INDEX = -0.01;

/**
 * An input that keeps its sheet above the keyboard. `autoFocus` waits until the sheet has slid in,
 * because focusing an input that is off screen scrolls its ancestors.
 */
export function SheetTextInput({
  autoFocus,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputProps): ReactElement {
  const { animatedIndex, animatedKeyboardState } = useBottomSheetInternal();
  const inputRef = useRef<TextInput>(null);
  const [hasOpened, setHasOpened] = useState(false);

  useAnimatedReaction(
    () => animatedIndex.get() >= MIN_OPEN_INDEX,
    (isOpen, wasOpen) => {
      if (isOpen && !wasOpen) scheduleOnRN(setHasOpened, true);
    },
  );
  useEffect(() => {
    if (autoFocus && hasOpened) inputRef.current?.focus();
  }, [autoFocus, hasOpened]);

  /** The sheet follows the keyboard only while `target` is set. */
  function setKeyboardTarget(target: number | undefined): void {
    animatedKeyboardState.set((state) => ({ ...state, target }));
  }

  return (
    <TextInput
      ref={inputRef}
      onFocus={(event) => {
        setKeyboardTarget(event.nativeEvent.target);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setKeyboardTarget(undefined);
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}
