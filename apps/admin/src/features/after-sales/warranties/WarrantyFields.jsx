import { Typography } from '@mui/material';
import { useRecordContext } from 'react-admin';
import { CaptionedCell } from '../../../components/CaptionedCell';
import { StateField } from '../../../components/StateField';
import { formatProductName } from '../../catalog/products/productNames';
import { WARRANTY_STATE_CHOICES } from './choices';

export function SerialField() {
  const { serial, product } = useRecordContext();
  return (
    <CaptionedCell caption={formatProductName(product)}>
      {serial ?? 'No serial number'}
    </CaptionedCell>
  );
}

export function ProductNameField() {
  return (
    <Typography variant="body2" component="span">
      {formatProductName(useRecordContext().product)}
    </Typography>
  );
}

export function ConsumerField() {
  const { consumerName, consumerEmail } = useRecordContext();
  return <CaptionedCell caption={consumerEmail}>{consumerName ?? 'Erased consumer'}</CaptionedCell>;
}

export function ExtraYearsField() {
  const { extraYears } = useRecordContext();
  return (
    <Typography variant="body2" component="span" noWrap>
      {extraYears === 1 ? '1 year' : `${extraYears} years`}
    </Typography>
  );
}

export function WarrantyStateField() {
  return <StateField source="state" choices={WARRANTY_STATE_CHOICES} />;
}
