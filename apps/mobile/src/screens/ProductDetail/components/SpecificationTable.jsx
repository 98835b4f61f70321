import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailTable } from '../../../components/ui/DetailTable/DetailTable';
import { Section } from '../../../components/ui/Section/Section';

// Keeps the tabs below the table on the first screen.
const COLLAPSED_ROW_COUNT = 3;

export function SpecificationTable({ product }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const specificationRows = product.specLabels.map((label) => ({
    label,
    value: product.specs[label],
  }));
  const rows = [...specificationRows, { label: t('product.ean'), value: product.ean }].filter(
    (row) => row.value,
  );
  const isCollapsible = rows.length > COLLAPSED_ROW_COUNT + 1;
  const toggleAction = {
    label: t(isExpanded ? 'product.showLess' : 'common.showAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };

  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={t('product.specifications')} action={isCollapsible && toggleAction}>
      <DetailTable
        rows={isCollapsible && !isExpanded ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}
      />
    </Section>
  );
}
