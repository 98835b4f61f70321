import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStyles } from './DayHeading.styles';

export function DayHeading({ time }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();

  function formatDay() {
    if (isToday(time)) {
      return t('scanHistory.today');
    }
    return isYesterday(time) ? t('scanHistory.yesterday') : formatDate(time);
  }

  return (
    <AppText variant="label" color="muted" role="heading" style={styles.heading}>
      {formatDay()}
    </AppText>
  );
}
