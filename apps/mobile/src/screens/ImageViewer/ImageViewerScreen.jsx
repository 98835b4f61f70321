import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice/ErrorNotice';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { ZoomableImage } from '../../components/ui/ZoomableImage/ZoomableImage';
import { useFileSharing } from '../../hooks/useFiles';
import { useLayoutEffect } from 'react';

/** The optional `fileTitle` names the shared file where `title` needs the screen's context. */
export function ImageViewerScreen({ navigation, route }) {
  const { url, title, fileTitle = title } = route.params;
  const { t } = useTranslation();
  const { shareFile, isPending, error } = useFileSharing();

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('common.share')}
        isLoading={isPending}
        onPress={() => shareFile({ url, title: fileTitle })}
      />
    </>
  );

  return (
    <ScreenFrame footer={footer}>
      <ZoomableImage key={url} url={url} label={title} />
    </ScreenFrame>
  );
}
