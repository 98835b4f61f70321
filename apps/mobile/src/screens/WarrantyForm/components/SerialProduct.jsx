import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton/IconButton';
import { ListGroup } from '../../../components/ListGroup/ListGroup';
import { ListRow } from '../../../components/ListRow/ListRow';
import { Notice } from '../../../components/Notice/Notice';
import { ProductRow } from '../../../components/ProductRow/ProductRow';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useWarrantySerialLookup } from '../../../hooks/useWarranties';

const LOOKUP_DELAY_MS = 500;

/** The product that `serial` belongs to. `serial` is null while the field is incomplete. */
export function SerialProduct({ serial }) {
  const { t } = useTranslation();
  const isTyping = useDebouncedValue(serial, LOOKUP_DELAY_MS) !== serial;
  const { data, error, refetch } = useWarrantySerialLookup(isTyping ? null : serial);
  const errorMessage = useErrorMessage(error);

  if (!serial) {
    return null;
  }
  if (data) {
    return (
      <>
        <ListGroup>
          <ProductRow product={data.product} />
        </ListGroup>
        {data.isExtended && <Notice tone="warning" message={t('errors.SERIAL_ALREADY_EXTENDED')} />}
      </>
    );
  }
  if (error && !error.isRetryable) {
    return <Notice tone="warning" message={errorMessage} />;
  }
  return (
    <ListGroup>
      <ListRow
        icon={error ? 'cloud-offline-outline' : 'search-outline'}
        tone="neutral"
        title={t(error ? 'warrantyForm.lookupFailed' : 'scan.lookingUp')}
        subtitle={errorMessage}
        action={error && <IconButton icon="refresh" label={t('common.retry')} onPress={refetch} />}
      />
    </ListGroup>
  );
}
