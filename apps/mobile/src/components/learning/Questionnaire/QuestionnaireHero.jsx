import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText/AppText';
import { Hero } from '../../ui/Hero/Hero';
import { Pill, PillRow } from '../../ui/Pill/Pill';
import { useStyles } from './Questionnaire.styles';

const QUESTIONS_PER_MINUTE = 2;

export function QuestionnaireHero({ questionnaire: { title, description, questionCount } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const minutes = Math.ceil(questionCount / QUESTIONS_PER_MINUTE);

  return (
    <Hero>
      <View style={styles.texts}>
        <AppText variant="hero" color="onBrand" role="heading">
          {title}
        </AppText>
        {Boolean(description) && <AppText color="onBrand">{description}</AppText>}
      </View>
      <PillRow>
        <Pill
          tone="onBrand"
          icon="list-outline"
          label={t('questionnaire.questionCount', { count: questionCount })}
        />
        <Pill tone="onBrand" icon="time-outline" label={t('questionnaire.duration', { minutes })} />
      </PillRow>
    </Hero>
  );
}
