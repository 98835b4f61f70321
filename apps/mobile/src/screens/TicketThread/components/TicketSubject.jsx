import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { ProductRow } from '../../../components/catalog/ProductRow/ProductRow';
import { TicketHeading } from '../../../components/after-sales/TicketHeading/TicketHeading';
import { useStyles } from './TicketSubject.styles';

export function TicketSubject({ ticket }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { product, materialNumber, scannedCode } = ticket;

  return (
    <ListGroup>
      <TicketHeading ticket={ticket} style={styles.heading} />
      {product && (
        <ProductRow
          product={product}
          onPress={() => navigation.navigate('ProductDetail', { materialNumber })}
        />
      )}
      {Boolean(scannedCode) && (
        <ListRow icon="barcode-outline" title={t('tickets.scannedCode')} subtitle={scannedCode} />
      )}
    </ListGroup>
  );
}
