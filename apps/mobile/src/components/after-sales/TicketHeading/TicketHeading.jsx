import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText/AppText';
import { Pill } from '../../ui/Pill/Pill';
import { useStyles } from './TicketHeading.styles';

const PILL_PROPS_BY_STATUS = {
  open: { tone: 'warning', icon: 'time-outline' },
  answered: { tone: 'success', icon: 'chatbubble-ellipses-outline' },
  closed: { tone: 'neutral', icon: 'checkmark-done-outline' },
};

export function TicketHeading({ ticket, style }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.row, style]}>
      <AppText variant="cardTitle">{t(`tickets.topics.${ticket.topic}`)}</AppText>
      <Pill
        label={t(`tickets.statuses.${ticket.status}`)}
        {...PILL_PROPS_BY_STATUS[ticket.status]}
      />
    </View>
  );
}
