import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './Section.styles';

/** A titled part of a screen. `action` is `{label, accessibleName?, onPress}`. */
export function Section({ title, action, children }) {
  const styles = useStyles();

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="header" role="heading" style={styles.title}>
          {title}
        </AppText>
        {action && (
          <Touchable
            aria-label={action.accessibleName}
            onPress={action.onPress}
            style={styles.action}
          >
            <AppText variant="label" color="primary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}
