import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { ListGroup } from '../../../components/ListGroup/ListGroup';
import { ListRow } from '../../../components/ListRow/ListRow';
import { Pill } from '../../../components/Pill/Pill';
import { Thumbnail } from '../../../components/Thumbnail/Thumbnail';
import { comparePositions } from '../../../utils/comparePositions';

export function SparePartList({ spareParts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sortedParts = [...spareParts].sort((first, second) =>
    comparePositions(first.position, second.position),
  );

  if (spareParts.length === 0) {
    return <EmptyState icon="construct-outline" message={t('product.noSpareParts')} />;
  }
  return (
    <ListGroup>
      {sortedParts.map(({ partNumber, name, imageUrl, position, successor }) => (
        <ListRow
          key={partNumber}
          title={name}
          subtitle={
            position ? `${t('product.position', { position })} · ${partNumber}` : partNumber
          }
          leading={<Thumbnail url={imageUrl} icon="construct-outline" size={48} />}
          onPress={() => navigation.push('SparePartDetail', { partNumber })}
        >
          {successor && <Pill tone="warning" label={t('product.discontinued')} />}
        </ListRow>
      ))}
    </ListGroup>
  );
}
