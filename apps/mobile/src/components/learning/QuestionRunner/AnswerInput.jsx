import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../../providers/DeviceProvider';
import { MAX_TEXT_ANSWER_LENGTH } from '../../../validation/answers.schemas';
import { AnswerOption } from '../AnswerOption/AnswerOption';
import { AppText } from '../../ui/AppText/AppText';
import { TextField } from '../../ui/Field/TextField';
import { Touchable } from '../../ui/Touchable/Touchable';
import { useStyles } from './QuestionRunner.styles';

const SCALE_VALUES = [1, 2, 3, 4, 5];

function ChoiceInput({ question, answer, onSelect }) {
  const styles = useStyles();

  return (
    <View role="radiogroup" style={styles.options}>
      {question.options.map((label, index) => (
        <Touchable
          key={index}
          role="radio"
          aria-checked={index === answer}
          onPress={() => onSelect(index)}
        >
          <AnswerOption
            label={label}
            icon={index === answer ? 'radio-button-on' : 'radio-button-off'}
            tone={index === answer ? 'primary' : undefined}
          />
        </Touchable>
      ))}
    </View>
  );
}

function ScaleInput({ question, answer, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.group}>
      <View role="radiogroup" style={styles.scale}>
        {SCALE_VALUES.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={t('questionnaire.scaleValue', { value })}
            aria-checked={value === answer}
            onPress={() => onSelect(value)}
            style={[styles.scaleValue, value === answer && styles.selectedScaleValue]}
          >
            <AppText variant="header" color={value === answer ? 'onBrand' : 'text'}>
              {value}
            </AppText>
          </Touchable>
        ))}
      </View>
      <View style={styles.labelRow}>
        <AppText variant="metadata" color="muted" style={styles.flexible}>
          {question.minLabel ?? t('questionnaire.scaleMin')}
        </AppText>
        <AppText variant="metadata" color="muted" align="right" style={styles.flexible}>
          {question.maxLabel ?? t('questionnaire.scaleMax')}
        </AppText>
      </View>
    </View>
  );
}

/** The input that fits `question.type`. A quiz question has no type, and is a choice. */
export function AnswerInput({ question, form, name }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();

  function selectAnswer(answer) {
    haptics.signalSelection();
    form.setFieldValue(name, answer);
  }

  if (question.type === 'text') {
    return (
      <TextField
        form={form}
        name={name}
        label={t('questionnaire.yourAnswer')}
        isOptional
        multiline
        maxLength={MAX_TEXT_ANSWER_LENGTH}
      />
    );
  }
  const Input = question.type === 'scale' ? ScaleInput : ChoiceInput;
  return (
    <Input question={question} answer={form.getFieldMeta(name).value} onSelect={selectAnswer} />
  );
}
