import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { SparePartRow } from '../../../components/catalog/SparePartRow/SparePartRow';
import { PartPeriods } from './PartPeriods';
import { useStyles } from './SelectedPart.styles';

export function SelectedPart({ part, replacedParts, periods, onAdd }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const partNumbers = replacedParts.map(({ partNumber }) => partNumber).join(', ');

  return (
    <View style={styles.container}>
      <SparePartRow part={part}>
        <PartPeriods periods={periods} />
        {replacedParts.length > 0 && (
          <AppText variant="metadata" color="warning">
            {t('drawing.replaces', { count: replacedParts.length, partNumbers })}
          </AppText>
        )}
      </SparePartRow>
      <Button icon="add" label={t('partsList.add')} onPress={onAdd} style={styles.button} />
    </View>
  );
}
