import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { LiveRegion } from '../../../components/ui/LiveRegion/LiveRegion';
import { ProgressBar } from '../../../components/ui/ProgressBar/ProgressBar';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFileOpening, useFileSharing } from '../../../hooks/useFiles';
import { isImageUrl } from '../../../utils/fileNames';
import { createFileTitle, listDocuments } from '../../../utils/productMedia';
import { EmptyMediaList } from './EmptyMediaList';
import { MediaRow } from './MediaRow';

function FileRow({ product, asset }) {
  const { url, title, sizeBytes } = asset;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sharing = useFileSharing();
  const opening = useFileOpening();
  const errorMessage = useErrorMessage(sharing.error ?? opening.error);
  const file = { url, sizeBytes, title: createFileTitle(product, asset) };

  function openAsset() {
    return isImageUrl(url)
      ? navigation.navigate('ImageViewer', { url, title, fileTitle: file.title })
      : opening.openFile(file);
  }

  const action = sharing.isPending ? (
    <IconButton icon="close" label={t('common.cancel')} onPress={sharing.cancelSharing} />
  ) : (
    <IconButton
      icon="share-outline"
      color="primary"
      label={t('files.share', { title })}
      onPress={() => sharing.shareFile(file)}
    />
  );

  return (
    <MediaRow asset={asset} action={action} onPress={openAsset}>
      {sharing.isPending && (
        <ProgressBar fraction={sharing.downloadedBytes / sizeBytes} label={t('common.loading')} />
      )}
      {errorMessage && (
        <LiveRegion message={errorMessage}>
          <AppText role="alert" variant="metadata" color="danger">
            {errorMessage}
          </AppText>
        </LiveRegion>
      )}
    </MediaRow>
  );
}

export function FileList({ product }) {
  const { t } = useTranslation();
  const documents = listDocuments(product);

  if (documents.length === 0) {
    return (
      <EmptyMediaList
        product={product}
        mediaGroup="documents"
        icon="folder-open-outline"
        message={t('product.noFiles')}
      />
    );
  }
  return (
    <ListGroup>
      {documents.map((asset) => (
        <FileRow key={asset.id} product={product} asset={asset} />
      ))}
    </ListGroup>
  );
}
