import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { getRemainingTime } from '../../../utils/getRemainingTime';
import { Pill } from '../../ui/Pill/Pill';

const URGENT_HOUR_COUNT = 12;

function RemainingTimePill({ expiresAt }) {
  const { t } = useTranslation();
  const remainingTime = getRemainingTime(expiresAt, useCurrentTime(expiresAt));
  if (!remainingTime) {
    return <Pill icon="time-outline" label={t('customerRequests.outcomes.expired.title')} />;
  }

  const { unit, count } = remainingTime;
  return (
    <Pill
      icon="time-outline"
      tone={unit === 'hours' && count >= URGENT_HOUR_COUNT ? 'primary' : 'warning'}
      label={t(`customerRequests.remaining.${unit}`, { count })}
    />
  );
}

export function OfferStatePill({ request }) {
  const { t } = useTranslation();
  const { state, expiresAt, acceptedAt } = request;

  if (state === 'accepted') {
    return (
      <Pill
        icon="checkmark"
        tone="success"
        label={t('customerRequests.acceptedOn', { acceptedAt })}
      />
    );
  }
  return state === 'offered' && <RemainingTimePill expiresAt={expiresAt} />;
}
