import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/ui/Field/Field';
import { PickerButton } from '../../../components/ui/Field/PickerButton';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { ProductRow } from '../../../components/catalog/ProductRow/ProductRow';
import { TICKET_REFERENCE_NAMES } from '../../../validation/ticket.schemas';

export function ProductField({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { product } = form.values;

  function renderRemoveButton(fieldName, label) {
    return (
      <IconButton icon="close" label={label} onPress={() => form.setFieldValue(fieldName, null)} />
    );
  }

  return (
    <Field label={t('tickets.product')} isOptional>
      {product ? (
        <ListGroup>
          <ProductRow
            product={product}
            action={renderRemoveButton('product', t('tickets.removeProduct'))}
          />
        </ListGroup>
      ) : (
        <PickerButton
          label={t('tickets.product')}
          icon="search-outline"
          onPress={() => navigation.navigate('TicketProductPicker')}
        />
      )}
      {TICKET_REFERENCE_NAMES.filter((name) => form.values[name]).map((name) => (
        <ListGroup key={name}>
          <ListRow
            icon="barcode-outline"
            title={t(`tickets.references.${name}`)}
            subtitle={form.values[name]}
            action={renderRemoveButton(name, t(`tickets.removeReference.${name}`))}
          />
        </ListGroup>
      ))}
    </Field>
  );
}
