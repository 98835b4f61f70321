import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../components/ui/FilterChips/FilterChips';

/** Numbers the drawings if their titles differ only in digits, as those from file names do. */
export function DrawingSelector({ drawings, selectedDrawing, onSelect }) {
  const { t } = useTranslation();
  const hasDistinctTitles =
    new Set(drawings.map(({ title }) => title.replace(/\d/g, ''))).size === drawings.length;
  const options = drawings.map(({ id, title }, index) => ({
    value: id,
    label: hasDistinctTitles ? title : t('product.drawingNumber', { number: index + 1 }),
  }));

  return <FilterChips options={options} value={selectedDrawing.id} onChange={onSelect} />;
}
