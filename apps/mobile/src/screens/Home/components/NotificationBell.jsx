import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '../../../components/ui/CountBadge/CountBadge';
import { Icon } from '../../../components/ui/Icon/Icon';
import { Touchable } from '../../../components/ui/Touchable/Touchable';
import { useStyles } from './NotificationBell.styles';

export function NotificationBell({ unreadCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasUnread = unreadCount > 0;

  return (
    <Touchable
      aria-label={
        hasUnread ? t('home.unreadNotifications', { unreadCount }) : t('home.notifications')
      }
      onPress={() => navigation.navigate('NotificationList')}
      style={styles.button}
    >
      <Icon name="notifications-outline" size={22} color="text" />
      <CountBadge count={unreadCount} />
    </Touchable>
  );
}
