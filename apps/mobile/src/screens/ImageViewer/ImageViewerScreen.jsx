import { useLayoutEffect } from 'react';
import { ShareFileButton } from '../../components/catalog/ShareFileButton/ShareFileButton';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { ZoomableImage } from '../../components/ui/ZoomableImage/ZoomableImage';

/** The optional `fileTitle` names the shared file where `title` needs the screen's context. */
export function ImageViewerScreen({ navigation, route }) {
  const { url, title, fileTitle = title } = route.params;

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <ScreenFrame footer={<ShareFileButton url={url} title={fileTitle} />}>
      <ZoomableImage key={url} url={url} label={title} />
    </ScreenFrame>
  );
}
