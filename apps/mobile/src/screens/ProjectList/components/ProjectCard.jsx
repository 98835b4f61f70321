import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GrantDeadlinePill } from '../../../components/after-sales/GrantDeadlinePill/GrantDeadlinePill';
import { ProjectPills } from '../../../components/after-sales/ProjectPills/ProjectPills';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { Icon } from '../../../components/ui/Icon/Icon';
import { Thumbnail } from '../../../components/ui/Thumbnail/Thumbnail';
import { useFormatters } from '../../../hooks/useFormatters';
import { getEarliestInstallDate, listExtendableRecords } from '../../../utils/projects';
import { useStyles } from './ProjectCard.styles';

const MAX_THUMBNAIL_COUNT = 3;

export function ProjectCard({ project, showsDeadline, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { consumerName, address, records, updatedAt } = project;
  const urgentInstallDate = showsDeadline && getEarliestInstallDate(listExtendableRecords(project));

  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {consumerName ?? t('warranties.erasedConsumer')}
          </AppText>
          {Boolean(address) && (
            <AppText variant="metadata" color="muted" numberOfLines={2}>
              {address}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
      <View style={styles.row}>
        {records.length > 0 && (
          <View style={styles.thumbnails}>
            {records.slice(0, MAX_THUMBNAIL_COUNT).map(({ id, product }) => (
              <Thumbnail key={id} url={product?.imageUrl} size={40} />
            ))}
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="label">{t('projects.productCount', { count: records.length })}</AppText>
          <AppText variant="metadata" color="muted">
            {formatDate(getEarliestInstallDate(records) ?? updatedAt)}
          </AppText>
        </View>
      </View>
      <ProjectPills items={[project, ...records]}>
        {urgentInstallDate && <GrantDeadlinePill installDate={urgentInstallDate} />}
      </ProjectPills>
    </Card>
  );
}
