import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Icon } from '../../../components/ui/Icon/Icon';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { useStyles } from './ProjectHeading.styles';

const ICONS_BY_FIELD = {
  address: 'location-outline',
  consumerEmail: 'mail-outline',
  note: 'document-text-outline',
};

export function ProjectHeading({ project, onEdit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { consumerName, isPartial } = project;

  return (
    <View>
      <View style={styles.titleRow}>
        <AppText variant="section" role="heading" style={styles.text}>
          {consumerName ?? t('warranties.erasedConsumer')}
        </AppText>
        {consumerName && !isPartial && (
          <IconButton
            icon="create-outline"
            color="primary"
            label={t('projectForm.editTitle')}
            onPress={onEdit}
          />
        )}
      </View>
      <View style={styles.details}>
        {Object.entries(ICONS_BY_FIELD)
          .filter(([fieldName]) => project[fieldName])
          .map(([fieldName, icon]) => (
            <View key={fieldName} style={styles.detail}>
              <Icon name={icon} color="muted" />
              <AppText color="muted" selectable style={styles.text}>
                {project[fieldName]}
              </AppText>
            </View>
          ))}
      </View>
    </View>
  );
}
