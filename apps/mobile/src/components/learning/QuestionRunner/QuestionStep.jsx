import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '../../ui/AppText/AppText';
import { Button } from '../../ui/Button/Button';
import { ProgressBar } from '../../ui/ProgressBar/ProgressBar';
import { Screen } from '../../ui/Screen/Screen';
import { AnswerInput } from './AnswerInput';
import { useStyles } from './QuestionRunner.styles';

export function QuestionStep({ questionnaire: { title, questions }, form, onOpenStep }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { answers, stepIndex, hasReachedReview } = form.values;
  const question = questions[stepIndex];
  const nextIndex = hasReachedReview ? questions.length : stepIndex + 1;
  const progressLabel = t('questionnaire.progress', {
    number: stepIndex + 1,
    total: questions.length,
  });
  // The keyboard would cover the footer.
  const hasInlineButtons = question.type === 'text';

  const buttons = (
    <View style={styles.buttonRow}>
      {stepIndex > 0 && (
        <Button
          variant="secondary"
          label={t('questionnaire.previous')}
          onPress={() => onOpenStep(stepIndex - 1)}
        />
      )}
      <Button
        label={t(nextIndex === questions.length ? 'questionnaire.review' : 'questionnaire.next')}
        isDisabled={answers[stepIndex] === null}
        onPress={() => onOpenStep(nextIndex)}
        style={styles.flexible}
      />
    </View>
  );

  return (
    <Screen footer={!hasInlineButtons && buttons}>
      <View style={styles.group}>
        <View style={styles.labelRow}>
          <AppText variant="label" color="primary">
            {progressLabel}
          </AppText>
          <AppText
            variant="metadata"
            color="muted"
            align="right"
            numberOfLines={1}
            style={styles.flexible}
          >
            {title}
          </AppText>
        </View>
        <ProgressBar fraction={(stepIndex + 1) / questions.length} label={progressLabel} />
      </View>
      <Animated.View entering={FadeIn} style={styles.question}>
        <AppText variant="section" role="heading">
          {question.text}
        </AppText>
        <AnswerInput question={question} form={form} name={`answers.${stepIndex}`} />
      </Animated.View>
      {hasInlineButtons && buttons}
    </Screen>
  );
}
