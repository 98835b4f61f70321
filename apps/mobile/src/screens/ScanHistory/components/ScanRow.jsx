import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { ProductRow } from '../../../components/catalog/ProductRow/ProductRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatScanCode } from '../../../utils/formatScanCode';

const TILE_SIZE = 56;

export function getScanName(scan) {
  return scan.product?.name ?? formatScanCode(scan);
}

function IdentifiedScanRow({ scan: { product, serialRecord, serial }, time, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { materialNumber } = product;

  return (
    <ProductRow
      product={product}
      subtitle={`${time} · ${materialNumber}`}
      action={action}
      onPress={() =>
        navigation.navigate('ProductDetail', {
          materialNumber,
          serialRecord,
          scannedSerial: serial,
        })
      }
    >
      {serialRecord && (
        <AppText variant="metadata" color="muted">
          {t('scanHistory.serial', { serial: serialRecord.serial })}
        </AppText>
      )}
    </ProductRow>
  );
}

function UnidentifiedScanRow({ scan, time, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowProps = { subtitle: `${time} · ${formatScanCode(scan)}`, action };

  if (scan.pendingSync && !scan.errorCode) {
    return (
      <ListRow
        leading={<IconTile icon="cloud-offline-outline" size={TILE_SIZE} />}
        title={t('scan.pending')}
        {...rowProps}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon="help-outline" tone="warning" size={TILE_SIZE} />}
      title={t(scan.errorCode ? 'scanHistory.rejected' : 'errors.PRODUCT_NOT_FOUND')}
      onPress={() => navigation.navigate('ContactService', { scannedCode: scan.code })}
      {...rowProps}
    >
      <AppText variant="label" color="primary">
        {t('scan.contactService')}
      </AppText>
    </ListRow>
  );
}

export function ScanRow({ scan, onDelete }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const Row = scan.product ? IdentifiedScanRow : UnidentifiedScanRow;

  return (
    <ListGroup>
      <Row
        scan={scan}
        time={formatTime(scan.at)}
        action={
          <IconButton
            icon="trash-outline"
            label={t('scanHistory.deleteScan', { name: getScanName(scan) })}
            onPress={onDelete}
          />
        }
      />
    </ListGroup>
  );
}
