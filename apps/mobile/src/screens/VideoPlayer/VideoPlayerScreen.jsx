import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useState } from 'react';
import { AppText } from '../../components/ui/AppText/AppText';
import { FileLoadError } from '../../components/ui/FileLoadError/FileLoadError';
import { Screen } from '../../components/ui/Screen/Screen';
import { useFileUri } from '../../hooks/useFileUri';
import { useStyles } from './VideoPlayerScreen.styles';

const FULLSCREEN_OPTIONS = { enable: true, orientation: 'landscape' };

export function VideoPlayerScreen({ route }) {
  const { url, title } = route.params;
  const styles = useStyles();
  const uri = useFileUri(url);
  // A save that completes during playback changes `uri`, which must not restart the video.
  const [initialUri] = useState(uri);
  const player = useVideoPlayer(initialUri, (newPlayer) => newPlayer.play());
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  return (
    <Screen>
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
    </Screen>
  );
}
