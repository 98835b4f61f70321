import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecentProjects } from '../../../hooks/useProjects';
import { GENERAL_LIST_ID } from '../../../offline/partsListStore';
import { ProjectChoiceSheet } from '../ProjectChoiceSheet/ProjectChoiceSheet';
import { AppText } from '../../ui/AppText/AppText';
import { Icon } from '../../ui/Icon/Icon';
import { Touchable } from '../../ui/Touchable/Touchable';
import { useStyles } from './PartsListConfirmation.styles';

/** Shows the `confirmation` of `usePartAddition`. It opens the list, or moves the part to another. */
export function PartsListConfirmation({ title, message, listId, onMove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const projects = useRecentProjects();
  const [isChoosing, setIsChoosing] = useState(false);
  const projectName = projects.find(({ id }) => id === listId)?.consumerName;

  function moveToList(selectedListId) {
    setIsChoosing(false);
    onMove(selectedListId);
  }

  return (
    <View style={styles.container}>
      <Touchable
        accessibilityHint={t('partsList.open')}
        onPress={() => navigation.navigate('PartsList', { partsListId: listId }, { pop: true })}
        style={styles.link}
      >
        <Icon name="checkmark-circle" color="success" />
        <View style={styles.texts}>
          <AppText variant="label" color="success">
            {title}
          </AppText>
          <AppText variant="metadata" color="success" numberOfLines={3}>
            {projectName ? `${projectName}: ${message}` : message}
          </AppText>
        </View>
        {projects.length === 0 && <Icon name="chevron-forward" size={18} color="success" />}
      </Touchable>
      {projects.length > 0 && (
        <Touchable onPress={() => setIsChoosing(true)} style={styles.moveButton}>
          <Icon name="swap-horizontal" color="success" />
          <AppText variant="pill" color="success">
            {t('partsList.move')}
          </AppText>
        </Touchable>
      )}
      {isChoosing && (
        <ProjectChoiceSheet
          title={t('partsList.moveTitle')}
          firstRow={{
            icon: 'list-outline',
            title: t('partsList.general'),
            onPress: () => moveToList(GENERAL_LIST_ID),
          }}
          onSelect={(project) => moveToList(project.id)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}
