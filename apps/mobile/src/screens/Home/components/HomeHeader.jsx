import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Wordmark } from '../../../components/ui/Wordmark/Wordmark';
import { useCurrentUser } from '../../../providers/CurrentUserProvider';
import { useStyles } from './HomeHeader.styles';
import { NotificationBell } from './NotificationBell';

export function HomeHeader({ unreadCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useCurrentUser();

  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <Wordmark />
        <NotificationBell unreadCount={unreadCount} />
      </View>
      <AppText variant="section" role="heading" numberOfLines={2}>
        {t('home.greeting', { name: user.name })}
      </AppText>
    </View>
  );
}
