import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { IconTile } from '../IconTile/IconTile';
import { useStyles } from './EmptyState.styles';

/** `action` holds the props of a Button. */
export function EmptyState({ icon, tone, title, message, action }) {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={56} />
      {Boolean(title) && (
        <AppText variant="header" role="heading" align="center">
          {title}
        </AppText>
      )}
      <AppText color="muted" align="center">
        {message}
      </AppText>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}
