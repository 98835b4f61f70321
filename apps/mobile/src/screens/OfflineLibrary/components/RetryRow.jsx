import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStyles } from './RetryRow.styles';

export function RetryRow({ error, onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const errorMessage = useErrorMessage(error);

  return (
    <View style={styles.row}>
      <AppText variant="metadata" color="warning">
        {errorMessage}
      </AppText>
      <Button
        variant="secondary"
        label={t('common.retry')}
        isDisabled={!isOnline}
        onPress={onRetry}
      />
    </View>
  );
}
