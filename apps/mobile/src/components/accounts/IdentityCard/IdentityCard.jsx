import { View } from 'react-native';
import { AppText } from '../../ui/AppText/AppText';
import { Card } from '../../ui/Card/Card';
import { useStyles } from './IdentityCard.styles';

/** Heads the screen of a person or a company. */
export function IdentityCard({ leading, name, subtitle, badge }) {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="header" role="heading">
          {name}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="metadata" color="muted">
            {subtitle}
          </AppText>
        )}
        <View style={styles.badge}>{badge}</View>
      </View>
    </Card>
  );
}
