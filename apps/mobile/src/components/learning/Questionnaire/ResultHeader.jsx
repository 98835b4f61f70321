import { View } from 'react-native';
import { AppText } from '../../ui/AppText/AppText';
import { useStyles } from './Questionnaire.styles';

/** `children` is the graphic above the title. */
export function ResultHeader({ title, message, children }) {
  const styles = useStyles();

  return (
    <View style={styles.resultHeader}>
      {children}
      <View style={styles.texts}>
        <AppText variant="hero" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {message}
        </AppText>
      </View>
    </View>
  );
}
