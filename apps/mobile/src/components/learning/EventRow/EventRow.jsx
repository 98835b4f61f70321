import { isThisYear } from 'date-fns/isThisYear';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { countEventDays } from '../../../utils/eventRules';
import { AppText } from '../../ui/AppText/AppText';
import { Icon } from '../../ui/Icon/Icon';
import { ListRow } from '../../ui/ListRow/ListRow';
import { PillRow } from '../../ui/Pill/Pill';
import { useStyles } from './EventRow.styles';

export const MODE_ICONS = { online: 'videocam-outline', onsite: 'location-outline' };

function DateTile({ date, isMuted }) {
  const styles = useStyles();
  const { formatPattern } = useFormatters();
  const color = isMuted ? 'muted' : 'onPrimarySoft';

  return (
    <View style={[styles.dateTile, isMuted && styles.mutedDateTile]}>
      <AppText variant="section" color={color}>
        {formatPattern(date, 'd')}
      </AppText>
      <AppText variant="pill" color={color} align="center">
        {formatPattern(date, isThisYear(date) ? 'LLL' : 'LLL ’yy')}
      </AppText>
    </View>
  );
}

function MetadataLine({ icon, text }) {
  const styles = useStyles();

  return (
    <View style={styles.metadataLine}>
      <View style={styles.metadataIcon}>
        <Icon name={icon} size={15} color="muted" />
      </View>
      <AppText variant="metadata" color="muted" numberOfLines={2} style={styles.metadataText}>
        {text}
      </AppText>
    </View>
  );
}

/** A row of a `ListGroup`. `schedule` is an event or a booking, and `pills` holds `Pill` elements. */
export function EventRow({ title, schedule, participantName, pills, isMuted = false, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPattern, formatTime } = useFormatters();
  const { mode, startsAt, endsAt, location } = schedule;
  const dayCount = countEventDays(schedule);
  const startText = formatPattern(startsAt, 'EEE, p');
  const timeText =
    dayCount > 1
      ? `${startText} · ${t('events.dayCount', { count: dayCount })}`
      : `${startText}–${formatTime(endsAt)}`;

  return (
    <ListRow
      title={title}
      leading={<DateTile date={startsAt} isMuted={isMuted} />}
      onPress={onPress}
    >
      <MetadataLine icon="time-outline" text={timeText} />
      <MetadataLine icon={MODE_ICONS[mode]} text={location ?? t(`events.modes.${mode}`)} />
      {Boolean(participantName) && <MetadataLine icon="person-outline" text={participantName} />}
      {pills && (
        <View style={styles.pills}>
          <PillRow>{pills}</PillRow>
        </View>
      )}
    </ListRow>
  );
}
