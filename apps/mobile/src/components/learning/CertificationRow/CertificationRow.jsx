import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../ui/ListRow/ListRow';
import { Pill } from '../../ui/Pill/Pill';
import { useFormatters } from '../../../hooks/useFormatters';
import { getCertificationPhase } from '../../../utils/certificationPhases';
import { useStyles } from './CertificationRow.styles';

export function CertificationRow({ certification }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const styles = useStyles();
  const { productLineId, productLine, description, state, validUntil } = certification;
  const { name, tone, icon } = getCertificationPhase(certification);
  const isValid = state === 'approved';

  return (
    <ListRow
      icon="ribbon-outline"
      tone={isValid ? 'success' : 'neutral'}
      title={productLine}
      subtitle={
        isValid ? t('certifications.validUntil', { date: formatDate(validUntil) }) : description
      }
      onPress={() => navigation.navigate('CertificationDetail', { productLineId })}
    >
      <View style={styles.phase}>
        <Pill tone={tone} icon={icon} label={t(`certifications.phases.${name}`)} />
      </View>
    </ListRow>
  );
}
