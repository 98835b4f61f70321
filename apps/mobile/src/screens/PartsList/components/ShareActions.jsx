import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice/ErrorNotice';
import { usePartsListSharing } from '../../../hooks/usePartsListSharing';
import { useStyles } from './ShareActions.styles';

export function ShareActions({ partsList, projectName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shareList, error } = usePartsListSharing(partsList, projectName);

  return (
    <>
      <ErrorNotice error={error} />
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('partsList.shareCsv')}
          onPress={() => shareList('csv')}
          style={styles.button}
        />
        <Button
          label={t('partsList.shareText')}
          onPress={() => shareList('text')}
          style={styles.button}
        />
      </View>
    </>
  );
}
