import { useLayoutEffect, useState } from 'react';
import { ShareFileButton } from '../../components/catalog/ShareFileButton/ShareFileButton';
import { FileLoadError } from '../../components/ui/FileLoadError/FileLoadError';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { useFileUri } from '../../hooks/useFileUri';
import { useDevice } from '../../providers/DeviceProvider';

export function PdfViewerScreen({ navigation, route }) {
  const { url, title } = route.params;
  const { PdfView } = useDevice().fileViewer;
  const uri = useFileUri(url);
  const [hasFailed, setHasFailed] = useState(false);

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <ScreenFrame footer={<ShareFileButton url={url} title={title} />}>
      {hasFailed ? (
        <FileLoadError icon="document-text-outline" onRetry={() => setHasFailed(false)} />
      ) : (
        <PdfView uri={uri} label={title} onError={() => setHasFailed(true)} />
      )}
    </ScreenFrame>
  );
}
