import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { ProductRow } from '../../catalog/ProductRow/ProductRow';
import { AppText } from '../../ui/AppText/AppText';
import { ProjectPills } from '../ProjectPills/ProjectPills';

export function RecordRow({ record, ...rowProps }) {
  const { t } = useTranslation();
  const { product, serial, errorCode } = record;
  const rejectionReason = useErrorMessage(errorCode && { code: errorCode });

  return (
    <ProductRow
      // Offline, a serial without an EAN does not identify its product.
      product={product ?? { name: t('installationRecord.unknownProduct') }}
      subtitle={serial ?? t('installationRecord.noSerial')}
      {...rowProps}
    >
      <ProjectPills items={[record]} />
      {rejectionReason && (
        <AppText variant="metadata" color="danger">
          {rejectionReason}
        </AppText>
      )}
    </ProductRow>
  );
}
