import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStyles } from './NotificationRow.styles';

/** `target` is undefined for a type that only a newer version of the app knows. */
export function NotificationRow({ notification, target, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeTime } = useFormatters();
  const { type, params, createdAt, readAt } = notification;
  const textKey = target ? `notificationTypes.${type}` : 'notifications.unknownType';
  const isUnread = !readAt;

  return (
    <ListGroup>
      <ListRow
        icon={target?.icon ?? 'notifications-outline'}
        tone={isUnread ? (target?.tone ?? 'primary') : 'neutral'}
        title={t(`${textKey}.title`, params)}
        trailing={
          isUnread && (
            <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />
          )
        }
        onPress={target || isUnread ? onPress : undefined}
      >
        <AppText color={isUnread ? 'text' : 'muted'}>{t(`${textKey}.message`, params)}</AppText>
        <AppText variant="metadata" color="muted">
          {formatRelativeTime(createdAt)}
        </AppText>
      </ListRow>
    </ListGroup>
  );
}
