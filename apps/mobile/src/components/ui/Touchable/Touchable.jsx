import { useRef } from 'react';
import { Pressable } from 'react-native';
import { PRESSED_OPACITY } from '../../../theme';

/** A Pressable with a pressed style. It ignores taps while the promise of `onPress` is pending. */
export function Touchable({ role = 'button', onPress, style, ...pressableProps }) {
  const isHandlingPress = useRef(false);

  function handlePress() {
    if (isHandlingPress.current) {
      return;
    }
    const result = onPress();
    if (result?.finally) {
      isHandlingPress.current = true;
      result.finally(() => {
        isHandlingPress.current = false;
      });
    }
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
      {...pressableProps}
    />
  );
}
