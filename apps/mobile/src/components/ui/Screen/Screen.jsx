import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStyles } from './Screen.styles';
import { ScreenFrame } from './ScreenFrame';
import { useScrolledTitle } from './useScrolledTitle';

// Keeps a field's error and the button below it above the keyboard.
const KEYBOARD_OFFSET = 96;
const DEFAULT_TITLE_OFFSET = 100;

/**
 * A scrolling screen. The keyboard covers `footer`, so a form's button belongs in `children`.
 * The header shows `scrolledTitle` beyond `titleOffset`, at which the screen's heading ends.
 */
export function Screen({
  refreshControl,
  scrollViewRef,
  scrolledTitle,
  titleOffset = DEFAULT_TITLE_OFFSET,
  stickyHeaderIndices,
  children,
  ...frameProps
}) {
  const styles = useStyles();
  const handleScroll = useScrolledTitle(scrolledTitle, titleOffset);

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        scrollEventThrottle={16}
        stickyHeaderIndices={stickyHeaderIndices}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
