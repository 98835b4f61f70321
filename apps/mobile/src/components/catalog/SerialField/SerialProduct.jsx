import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { IconButton } from '../../ui/IconButton/IconButton';
import { ListGroup } from '../../ui/ListGroup/ListGroup';
import { ListRow } from '../../ui/ListRow/ListRow';
import { Notice } from '../../ui/Notice/Notice';
import { ProductRow } from '../ProductRow/ProductRow';
import { UnitSafetyNotices } from '../UnitSafetyNotices/UnitSafetyNotices';

const LOOKUP_DELAY_MS = 500;

/** The product that `serial` belongs to. `serial` is null while the field is incomplete. */
export function SerialProduct({ serial, getLookupOptions, expectedProduct }) {
  const { t } = useTranslation();
  const isTyping = useDebouncedValue(serial, LOOKUP_DELAY_MS) !== serial;
  const lookupSerial = isTyping ? null : serial;
  const { data, error, refetch } = useQuery({
    ...getLookupOptions(lookupSerial),
    enabled: Boolean(lookupSerial),
    gcTime: 0,
  });
  const errorMessage = useErrorMessage(error);
  const product = data?.product ?? expectedProduct;

  if (error && !error.isRetryable) {
    return <Notice tone="warning" message={errorMessage} />;
  }
  if (product) {
    return (
      <>
        <ListGroup>
          <ProductRow product={product} />
        </ListGroup>
        {data && <UnitSafetyNotices unit={data} />}
        {data?.isExtended && (
          <Notice tone="warning" message={t('errors.SERIAL_ALREADY_EXTENDED')} />
        )}
      </>
    );
  }
  if (!serial) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={error ? 'cloud-offline-outline' : 'search-outline'}
        tone="neutral"
        title={t(error ? 'serialField.lookupFailed' : 'scan.lookingUp')}
        subtitle={errorMessage}
        action={error && <IconButton icon="refresh" label={t('common.retry')} onPress={refetch} />}
      />
    </ListGroup>
  );
}
