import { ScrollView } from 'react-native';
import { useStyles } from './CardStrip.styles';

/** A row of cards that scrolls across the page gutter. */
export function CardStrip({ children }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}
