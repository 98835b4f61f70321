import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button/Button';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { Notice } from '../../components/ui/Notice/Notice';
import { ProductRow } from '../../components/catalog/ProductRow/ProductRow';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { UnitSafetyNotices } from '../../components/catalog/UnitSafetyNotices/UnitSafetyNotices';
import { WarrantyTable } from '../../components/after-sales/WarrantyTable/WarrantyTable';
import { useWarranty } from '../../hooks/useWarranties';
import { createProductParams } from '../../utils/projects';
import { CertificateSection } from './components/CertificateSection';
import { WarrantyState } from './components/WarrantyState';

export function WarrantyDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const warrantyQuery = useWarranty(route.params.warrantyId);

  function contactService({ product, serial }) {
    navigation.navigate('ContactService', { product, serial, topic: 'warranty' });
  }

  return (
    <QueryScreen query={warrantyQuery}>
      {(warranty) => (
        <>
          <WarrantyState warranty={warranty} />
          <ListGroup>
            <ProductRow
              product={warranty.product}
              onPress={() => navigation.navigate('ProductDetail', createProductParams(warranty))}
            />
          </ListGroup>
          <UnitSafetyNotices unit={warranty} />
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
