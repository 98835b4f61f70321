import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppText } from '../../ui/AppText/AppText';
import { ListRow } from '../../ui/ListRow/ListRow';

export const ICONS_BY_SOURCE = {
  scan: 'scan-outline',
  quiz: 'bulb-outline',
  survey: 'chatbox-ellipses-outline',
  event: 'school-outline',
  redemption: 'gift-outline',
  refund: 'arrow-undo-outline',
  adjustment: 'swap-vertical-outline',
};

export function PointsEntryRow({ entry, children }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { source, delta, description, userName } = entry;
  const isCredit = delta > 0;
  const sourceLabel = t(`pointsHistory.sources.${source}`, {
    context: isCredit ? 'credit' : undefined,
  });

  return (
    <ListRow
      icon={ICONS_BY_SOURCE[source]}
      tone={isCredit ? 'success' : 'neutral'}
      title={description ?? sourceLabel}
      subtitle={[description && sourceLabel, userName].filter(Boolean).join(' · ')}
      trailing={
        <AppText
          variant="cardTitle"
          color={isCredit ? 'success' : 'text'}
          aria-label={t('common.points', { count: delta })}
        >
          {`${isCredit ? '+' : '−'}${formatNumber(Math.abs(delta))}`}
        </AppText>
      }
    >
      {children}
    </ListRow>
  );
}
