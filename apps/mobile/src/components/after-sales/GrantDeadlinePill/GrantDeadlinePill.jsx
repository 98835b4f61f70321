import { useTranslation } from 'react-i18next';
import { countRemainingGrantDays } from '../../../utils/installDate';
import { Pill } from '../../ui/Pill/Pill';

// From the day of the owner's reminder.
const URGENT_DAY_COUNT = 15;

/** The days left to extend the warranty. `installDate` must be within the grant period. */
export function GrantDeadlinePill({ installDate }) {
  const { t } = useTranslation();
  const count = countRemainingGrantDays(installDate);

  return (
    <Pill
      icon="hourglass-outline"
      tone={count <= URGENT_DAY_COUNT ? 'warning' : 'primary'}
      label={count === 0 ? t('projects.lastDay') : t('projects.remainingDays', { count })}
    />
  );
}
