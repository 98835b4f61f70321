import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/ListRow/ListRow';
import { Pill } from '../../ui/Pill/Pill';
import { Thumbnail } from '../../ui/Thumbnail/Thumbnail';

/** A `ListRow` that opens the part's detail. */
export function SparePartRow({ part, hasThumbnail = true, children, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { partNumber, name, imageUrl, thumbnailUrl, position, successor } = part;

  return (
    <ListRow
      title={name}
      subtitle={position ? `${t('product.position', { position })} · ${partNumber}` : partNumber}
      leading={
        hasThumbnail && (
          <Thumbnail url={thumbnailUrl ?? imageUrl} icon="construct-outline" size={48} />
        )
      }
      onPress={() => navigation.push('SparePartDetail', { partNumber, imageUrl })}
      {...rowProps}
    >
      {children}
      {successor && <Pill tone="warning" label={t('product.discontinued')} />}
    </ListRow>
  );
}
