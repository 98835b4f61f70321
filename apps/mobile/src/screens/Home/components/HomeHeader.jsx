import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Wordmark } from '../../../components/ui/Wordmark/Wordmark';
import { useProgramSettings } from '../../../hooks/useProgramSettings';
import { useCurrentUser } from '../../../providers/CurrentUserProvider';
import { useStyles } from './HomeHeader.styles';
import { NotificationBell } from './NotificationBell';

export function HomeHeader({ unreadCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useCurrentUser();
  const { manufacturerName } = useProgramSettings();

  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <Wordmark />
        <NotificationBell unreadCount={unreadCount} />
      </View>
      <View>
        <AppText variant="section" role="heading" numberOfLines={2}>
          {t('home.greeting', { name: user.name })}
        </AppText>
        {Boolean(manufacturerName) && (
          <AppText color="muted">{t('home.program', { manufacturerName })}</AppText>
        )}
      </View>
    </View>
  );
}
