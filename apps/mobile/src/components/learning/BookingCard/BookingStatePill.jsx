import { useTranslation } from 'react-i18next';
import { Pill } from '../../ui/Pill/Pill';

const PILL_PROPS_BY_STATE = {
  booked: { tone: 'success', icon: 'checkmark' },
  attendancePending: { tone: 'neutral' },
  attended: { tone: 'success', icon: 'checkmark-done' },
  noShow: { tone: 'warning' },
  cancelled: { tone: 'neutral' },
};

export function BookingStatePill({ state }) {
  const { t } = useTranslation();
  return <Pill label={t(`bookings.states.${state}`)} {...PILL_PROPS_BY_STATE[state]} />;
}
