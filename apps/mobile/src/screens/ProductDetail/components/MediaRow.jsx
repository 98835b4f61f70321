import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Pill } from '../../../components/ui/Pill/Pill';
import { useIsFileSaved } from '../../../hooks/useFileUri';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getExtension } from '../../../utils/fileNames';

const ICONS_BY_KIND = {
  video: 'play',
  bim: 'cube-outline',
  drawing: 'resize-outline',
  pdf: 'document-text-outline',
};

/** A `ListRow` for a file or video. Offline, it has no actions unless the file is saved. */
export function MediaRow({ asset, ...rowProps }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const isOnline = useIsOnline();
  const isSaved = useIsFileSaved(asset.url);
  const format = getExtension(asset.url).slice(1).toUpperCase();
  const details = new Set([t(`mediaKinds.${asset.kind}`), format, formatFileSize(asset.sizeBytes)]);
  const icon = ICONS_BY_KIND[asset.kind];
  const description = { title: asset.title, subtitle: [...details].join(' · ') };

  if (!isOnline && !isSaved) {
    return (
      <ListRow {...description} icon={icon} tone="neutral">
        <Pill icon="cloud-offline-outline" label={t('files.onlineOnly')} />
      </ListRow>
    );
  }
  return <ListRow {...description} icon={icon} {...rowProps} />;
}
