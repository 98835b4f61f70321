import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { ListGroup } from '../../../components/ListGroup/ListGroup';
import { SparePartRow } from '../../../components/SparePartRow/SparePartRow';
import { comparePositions } from '../../../utils/comparePositions';

export function SparePartList({ spareParts }) {
  const { t } = useTranslation();
  const sortedParts = [...spareParts].sort((first, second) =>
    comparePositions(first.position, second.position),
  );

  if (spareParts.length === 0) {
    return <EmptyState icon="construct-outline" message={t('product.noSpareParts')} />;
  }
  return (
    <ListGroup>
      {sortedParts.map((part) => (
        <SparePartRow key={part.partNumber} part={part} />
      ))}
    </ListGroup>
  );
}
