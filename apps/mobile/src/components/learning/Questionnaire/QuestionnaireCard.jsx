import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '../../ui/ListGroup/ListGroup';
import { ListRow } from '../../ui/ListRow/ListRow';
import { Pill, PillRow } from '../../ui/Pill/Pill';
import { useStyles } from './Questionnaire.styles';

/** A quiz or survey in a list. `children` are the pills that show the user's state. */
export function QuestionnaireCard({ questionnaire, icon, isCompleted, onPress, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, questionCount, productLine, points } = questionnaire;
  const details = [t('questionnaire.questionCount', { count: questionCount }), productLine];

  return (
    <ListGroup>
      <ListRow
        title={title}
        subtitle={details.filter(Boolean).join(' · ')}
        icon={isCompleted ? 'checkmark-circle-outline' : icon}
        tone={isCompleted ? 'success' : 'primary'}
        onPress={onPress}
      >
        <View style={styles.cardPills}>
          <PillRow>
            {children}
            {!isCompleted && points > 0 && (
              <Pill icon="star-outline" label={t('common.points', { count: points })} />
            )}
          </PillRow>
        </View>
      </ListRow>
    </ListGroup>
  );
}
