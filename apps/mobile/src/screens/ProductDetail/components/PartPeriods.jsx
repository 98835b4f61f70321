import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';

function formatPeriod({ validFrom, validTo }, t) {
  if (!validFrom || !validTo) {
    return t(validFrom ? 'periods.from' : 'periods.before', { validFrom, validTo });
  }
  // `validTo` is exclusive, and can equal `validFrom`.
  const lastDate = format(subDays(parseISO(validTo), validTo > validFrom ? 1 : 0), 'yyyy-MM-dd');
  return t('periods.between', { validFrom, lastDate });
}

export function PartPeriods({ periods }) {
  const { t } = useTranslation();

  return periods.map((period, index) => (
    <AppText key={index} variant="metadata" color="onPrimarySoft">
      {formatPeriod(period, t)}
    </AppText>
  ));
}
