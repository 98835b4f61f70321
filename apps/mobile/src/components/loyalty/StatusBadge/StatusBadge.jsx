import { useTranslation } from 'react-i18next';
import { Pill } from '../../ui/Pill/Pill';

export function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Pill label={t(`status.${status}`)} icon="medal-outline" tone={status} />;
}
