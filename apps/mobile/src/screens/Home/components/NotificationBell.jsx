import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Icon } from '../../../components/ui/Icon/Icon';
import { Touchable } from '../../../components/ui/Touchable/Touchable';
import { useStyles } from './NotificationBell.styles';

const MAX_BADGE_COUNT = 99;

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
      {hasUnread && (
        <View style={styles.badge}>
          <AppText variant="pill" color="onBrand" allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}
