import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { ProductChoiceSheet } from '../../../components/catalog/ProductChoiceSheet/ProductChoiceSheet';
import { ProductRow } from '../../../components/catalog/ProductRow/ProductRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useScanActions, useScanNavigation } from '../../../hooks/useScans';
import { formatScanCode } from '../../../utils/formatScanCode';
import { listProductChoices } from '../../../utils/listProductChoices';
import { formatProductName } from '../../../utils/productNames';

const TILE_SIZE = 56;

function isAmbiguous(scan) {
  return listProductChoices(scan).length > 0;
}

export function getScanName(scan) {
  return scan.product && !isAmbiguous(scan)
    ? formatProductName(scan.product)
    : formatScanCode(scan);
}

function IdentifiedScanRow({ scan, time, action }) {
  const { t } = useTranslation();
  const openProduct = useScanNavigation();
  const { product, serialRecord } = scan;

  return (
    <ProductRow
      product={product}
      subtitle={`${time} · ${product.materialNumber}`}
      action={action}
      onPress={() => openProduct(scan)}
    >
      {serialRecord && (
        <AppText variant="metadata" color="muted">
          {t('scanHistory.serial', { serial: serialRecord.serial })}
        </AppText>
      )}
    </ProductRow>
  );
}

/** The row of a scan without one product. `actionLabel` says what a press does. */
function CodeRow({ scan, time, icon, tone, actionLabel, ...rowProps }) {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} size={TILE_SIZE} />}
      subtitle={`${time} · ${formatScanCode(scan)}`}
      {...rowProps}
    >
      {actionLabel && (
        <AppText variant="label" color="primary">
          {actionLabel}
        </AppText>
      )}
    </ListRow>
  );
}

function AmbiguousScanRow({ scan, ...rowProps }) {
  const { t } = useTranslation();
  const openProduct = useScanNavigation();
  const { sendChoice } = useScanActions();
  const [isChoosing, setIsChoosing] = useState(false);

  function chooseProduct(product) {
    sendChoice(scan, product);
    openProduct({ ...scan, product });
  }

  return (
    <>
      <CodeRow
        scan={scan}
        icon="copy-outline"
        title={t('scan.severalProducts')}
        actionLabel={t('scan.choose')}
        onPress={() => setIsChoosing(true)}
        {...rowProps}
      />
      {isChoosing && (
        <ProductChoiceSheet
          products={listProductChoices(scan)}
          onSelect={chooseProduct}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

function UnidentifiedScanRow({ scan, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (scan.pendingSync && !scan.errorCode) {
    return (
      <CodeRow scan={scan} icon="cloud-offline-outline" title={t('scan.pending')} {...rowProps} />
    );
  }
  return (
    <CodeRow
      scan={scan}
      icon="help-outline"
      tone="warning"
      title={t(scan.errorCode ? 'scanHistory.rejected' : 'errors.PRODUCT_NOT_FOUND')}
      actionLabel={t('scan.contactService')}
      onPress={() => navigation.navigate('ContactService', { scannedCode: formatScanCode(scan) })}
      {...rowProps}
    />
  );
}

export function ScanRow({ scan, onDelete }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const deleteLabel = t('scanHistory.deleteScan', { name: getScanName(scan) });
  const MatchedScanRow = isAmbiguous(scan) ? AmbiguousScanRow : IdentifiedScanRow;
  const Row = scan.product ? MatchedScanRow : UnidentifiedScanRow;

  return (
    <ListGroup>
      <Row
        scan={scan}
        time={formatTime(scan.at)}
        action={<IconButton icon="trash-outline" label={deleteLabel} onPress={onDelete} />}
      />
    </ListGroup>
  );
}
