import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStyles } from './Screen.styles';
import { ScreenFrame } from './ScreenFrame';

// Keeps a field's error and the button below it above the keyboard.
const KEYBOARD_OFFSET = 96;

/** A scrolling screen. The keyboard covers `footer`, so a form's button belongs in `children`. */
export function Screen({ refreshControl, scrollViewRef, children, ...frameProps }) {
  const styles = useStyles();

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
