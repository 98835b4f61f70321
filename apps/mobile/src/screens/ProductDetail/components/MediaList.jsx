import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { ListGroup } from '../../../components/ListGroup/ListGroup';
import { ListRow } from '../../../components/ListRow/ListRow';
import { resolveFileUrl } from '../../../config/apiUrl';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDevice } from '../../../providers/DeviceProvider';

const ICONS_BY_KIND = {
  video: 'play',
  bim: 'cube-outline',
  drawing: 'resize-outline',
  pdf: 'document-text-outline',
};

export function MediaList({ assets, emptyMessage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileViewer } = useDevice();
  const { formatFileSize } = useFormatters();

  async function openAsset({ kind, url, title }) {
    if (kind === 'video') {
      navigation.navigate('VideoPlayer', { url, title });
    } else {
      await fileViewer.openInBrowser(resolveFileUrl(url));
    }
  }

  if (assets.length === 0) {
    return <EmptyState icon="folder-open-outline" message={emptyMessage} />;
  }
  return (
    <ListGroup>
      {assets.map((asset) => (
        <ListRow
          key={asset.id}
          icon={ICONS_BY_KIND[asset.kind]}
          title={asset.title}
          subtitle={`${t(`mediaKinds.${asset.kind}`)} · ${formatFileSize(asset.sizeBytes)}`}
          onPress={() => openAsset(asset)}
        />
      ))}
    </ListGroup>
  );
}
