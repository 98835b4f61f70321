import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/ui/Field/Field';
import { PickerButton } from '../../../components/ui/Field/PickerButton';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { ProductRow } from '../../../components/catalog/ProductRow/ProductRow';

export function ProductField({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { product, scannedCode } = form.values;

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
      {Boolean(scannedCode) && (
        <ListGroup>
          <ListRow
            icon="barcode-outline"
            title={t('tickets.scannedCode')}
            subtitle={scannedCode}
            action={renderRemoveButton('scannedCode', t('tickets.removeScannedCode'))}
          />
        </ListGroup>
      )}
    </Field>
  );
}
