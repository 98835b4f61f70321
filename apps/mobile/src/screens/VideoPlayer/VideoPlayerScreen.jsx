import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { resolveFileUrl } from '../../config/apiUrl';
import { useStyles } from './VideoPlayerScreen.styles';

export function VideoPlayerScreen({ route }) {
  const { url, title } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const source = resolveFileUrl(url);
  const player = useVideoPlayer(source, (newPlayer) => newPlayer.play());
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  return (
    <Screen>
      <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />
      <AppText variant="header" role="heading">
        {title}
      </AppText>
      {status === 'error' && (
        <EmptyState
          icon="videocam-off-outline"
          tone="warning"
          title={t('common.loadFailed')}
          message={t('errors.UNKNOWN')}
          action={{ label: t('common.retry'), onPress: () => player.replaceAsync(source) }}
        />
      )}
    </Screen>
  );
}
