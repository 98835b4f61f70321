import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText/AppText';
import { Button } from '../../ui/Button/Button';
import { Card } from '../../ui/Card/Card';
import { IconTile } from '../../ui/IconTile/IconTile';
import { ProgressBar } from '../../ui/ProgressBar/ProgressBar';
import { useStyles } from './LockedBenefitCard.styles';

/** `benefit` comes from `useLockedBenefit`, and `message` says what it offers. */
export function LockedBenefitCard({ benefit, message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { points, missingPoints, minStatus } = benefit;
  const progressLabel = t('loyalty.missingPoints', { count: missingPoints, status: minStatus });

  return (
    <Card>
      <IconTile icon="lock-closed-outline" tone="neutral" size={56} />
      <AppText variant="header" role="heading">
        {t('loyalty.lockedTitle', { status: minStatus })}
      </AppText>
      <AppText color="muted">{message}</AppText>
      <View style={styles.progress}>
        <ProgressBar fraction={points / (points + missingPoints)} label={progressLabel} />
        <AppText variant="label">{progressLabel}</AppText>
      </View>
      <Button
        label={t('loyalty.earning.quiz.title')}
        variant="secondary"
        onPress={() => navigation.navigate('QuizList')}
      />
    </Card>
  );
}
