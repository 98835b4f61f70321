import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText/AppText';
import { Icon } from '../../ui/Icon/Icon';
import { ListGroup } from '../../ui/ListGroup/ListGroup';
import { Screen } from '../../ui/Screen/Screen';
import { Touchable } from '../../ui/Touchable/Touchable';
import { useStyles } from './QuestionRunner.styles';
import { ReviewActions } from './ReviewActions';

function formatAnswer(t, question, answer) {
  if (question.type === 'text') {
    return answer.trim() || t('questionnaire.skipped');
  }
  return question.type === 'scale'
    ? t('questionnaire.scaleValue', { value: answer })
    : question.options[answer];
}

export function ReviewStep({ questions, form, message, onOpenStep }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Screen footer={<ReviewActions form={form} onBack={() => onOpenStep(questions.length - 1)} />}>
      <View style={styles.group}>
        <AppText variant="section" role="heading">
          {t('questionnaire.reviewTitle')}
        </AppText>
        <AppText color="muted">{message}</AppText>
      </View>
      <ListGroup>
        {questions.map((question, index) => (
          <Touchable
            key={index}
            disabled={form.isSubmitting}
            onPress={() => onOpenStep(index)}
            style={styles.reviewRow}
          >
            <View style={styles.reviewTexts}>
              <AppText variant="metadata" color="muted">{`${index + 1}. ${question.text}`}</AppText>
              <AppText variant="label" numberOfLines={4}>
                {formatAnswer(t, question, form.values.answers[index])}
              </AppText>
            </View>
            <Icon name="create-outline" color="primary" />
          </Touchable>
        ))}
      </ListGroup>
    </Screen>
  );
}
