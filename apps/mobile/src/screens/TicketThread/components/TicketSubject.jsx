import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { ProductRow } from '../../../components/catalog/ProductRow/ProductRow';
import { TicketHeading } from '../../../components/after-sales/TicketHeading/TicketHeading';
import { TICKET_REFERENCE_NAMES } from '../../../validation/ticket.schemas';
import { useStyles } from './TicketSubject.styles';

export function TicketSubject({ ticket }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { product, materialNumber } = ticket;

  return (
    <ListGroup>
      <TicketHeading ticket={ticket} style={styles.heading} />
      {product && (
        <ProductRow
          product={product}
          onPress={() => navigation.navigate('ProductDetail', { materialNumber })}
        />
      )}
      {TICKET_REFERENCE_NAMES.filter((name) => ticket[name]).map((name) => (
        <ListRow
          key={name}
          icon="barcode-outline"
          title={t(`tickets.references.${name}`)}
          subtitle={ticket[name]}
        />
      ))}
    </ListGroup>
  );
}
