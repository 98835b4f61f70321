import { useTranslation } from 'react-i18next';
import { DetailTable } from '../../../components/DetailTable/DetailTable';
import { Section } from '../../../components/Section/Section';
import { useFormatters } from '../../../hooks/useFormatters';

export function SpecificationTable({ product, serialRecord }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const specificationRows = Object.entries(product.specs)
    .map(([label, value]) => ({ label, value }))
    .sort((first, second) => first.label.localeCompare(second.label));
  const rows = [
    { label: t('product.serial'), value: serialRecord?.serial },
    {
      label: t('product.productionDate'),
      value: serialRecord?.productionDate && formatDate(serialRecord.productionDate),
    },
    ...specificationRows,
    { label: t('product.ean'), value: product.ean },
  ];

  if (!rows.some((row) => row.value)) {
    return null;
  }
  return (
    <Section title={t('product.specifications')}>
      <DetailTable rows={rows} />
    </Section>
  );
}
