import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Pill } from '../../../components/ui/Pill/Pill';
import { Thumbnail } from '../../../components/ui/Thumbnail/Thumbnail';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStyles } from './RedemptionCard.styles';

const PILLS_BY_STATE = {
  requested: { tone: 'warning', icon: 'time-outline' },
  fulfilled: { tone: 'success', icon: 'checkmark' },
  cancelled: { tone: 'neutral', icon: 'arrow-undo-outline' },
};

export function RedemptionCard({ redemption }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { state, note, costPoints, userName, requestedAt, resolvedAt } = redemption;
  const details = [t('common.points', { count: costPoints }), userName];

  return (
    <ListGroup>
      <ListRow
        leading={<Thumbnail url={redemption.imageUrl} icon="gift-outline" />}
        title={redemption.rewardTitle}
        subtitle={details.filter(Boolean).join(' · ')}
      />
      <View style={styles.footer}>
        <View accessible style={styles.state}>
          <Pill label={t(`redemptions.states.${state}`)} {...PILLS_BY_STATE[state]} />
          <AppText variant="metadata" color="muted">
            {formatDate(resolvedAt ?? requestedAt)}
          </AppText>
        </View>
        {note && <AppText selectable>{note}</AppText>}
      </View>
    </ListGroup>
  );
}
