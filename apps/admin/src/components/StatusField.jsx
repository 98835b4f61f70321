import { StateField } from './StateField';

export const STATUS_CHOICES = ['Bronze', 'Silver', 'Gold'].map((status) => ({
  id: status,
  name: status,
  tone: status,
}));

export function StatusField(fieldProps) {
  return <StateField choices={STATUS_CHOICES} {...fieldProps} />;
}
