import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button/Button';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { Notice } from '../../components/ui/Notice/Notice';
import { ProductRow } from '../../components/catalog/ProductRow/ProductRow';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { WarrantyTable } from '../../components/after-sales/WarrantyTable/WarrantyTable';
import { useWarranty } from '../../hooks/useWarranties';
import { CertificateSection } from './components/CertificateSection';
import { WarrantyState } from './components/WarrantyState';

export function WarrantyDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const warrantyQuery = useWarranty(route.params.warrantyId);

  function openProduct({ materialNumber }) {
    navigation.navigate('ProductDetail', { materialNumber });
  }

  function contactService({ product, serial }) {
    navigation.navigate('ContactService', { product, scannedCode: serial, topic: 'warranty' });
  }

  return (
    <QueryScreen query={warrantyQuery}>
      {(warranty) => (
        <>
          <WarrantyState warranty={warranty} />
          <ListGroup>
            <ProductRow product={warranty.product} onPress={() => openProduct(warranty.product)} />
          </ListGroup>
          <WarrantyTable warranty={warranty} />
          {!warranty.consumerName && <Notice tone="neutral" message={t('warrantyDetail.erased')} />}
          {warranty.certificateUrl && <CertificateSection warranty={warranty} />}
          <Button
            label={t('scan.contactService')}
            variant="text"
            onPress={() => contactService(warranty)}
          />
        </>
      )}
    </QueryScreen>
  );
}
