import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareFileButton } from '../../components/catalog/ShareFileButton/ShareFileButton';
import { AppText } from '../../components/ui/AppText/AppText';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { FileLoadError } from '../../components/ui/FileLoadError/FileLoadError';
import { Screen } from '../../components/ui/Screen/Screen';
import { useFileUri } from '../../hooks/useFileUri';
import { canPlayVideo } from '../../utils/canPlayVideo';
import { useStyles } from './VideoPlayerScreen.styles';

const FULLSCREEN_OPTIONS = { enable: true, orientation: 'landscape' };

function Player({ url, title }) {
  const styles = useStyles();
  const uri = useFileUri(url);
  // A save that completes during playback changes `uri`, which must not restart the video.
  const [initialUri] = useState(uri);
  const player = useVideoPlayer(initialUri, (newPlayer) => newPlayer.play());
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  return (
    <>
      <VideoView
        player={player}
        aria-label={title}
        nativeControls
        fullscreenOptions={FULLSCREEN_OPTIONS}
        contentFit="contain"
        style={styles.video}
      />
      <AppText variant="header" role="heading">
        {title}
      </AppText>
      {status === 'error' && (
        <FileLoadError icon="videocam-off-outline" onRetry={() => player.replaceAsync(uri)} />
      )}
    </>
  );
}

export function VideoPlayerScreen({ route }) {
  const { url, title } = route.params;
  const { t } = useTranslation();

  if (!canPlayVideo(url)) {
    return (
      <Screen footer={<ShareFileButton url={url} title={title} />}>
        <EmptyState
          icon="videocam-off-outline"
          tone="warning"
          title={t('viewers.unsupportedVideoTitle')}
          message={t('viewers.unsupportedVideoMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Player url={url} title={title} />
    </Screen>
  );
}
