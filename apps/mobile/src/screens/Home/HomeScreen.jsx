import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Hero } from '../../components/Hero/Hero';
import { QueryScreen } from '../../components/Screen/QueryScreen';
import { StatusBadge } from '../../components/StatusBadge/StatusBadge';
import { Wordmark } from '../../components/Wordmark/Wordmark';
import { useCompany } from '../../hooks/useCompany';
import { useCurrentUser } from '../../providers/CurrentUserProvider';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const companyQuery = useCompany();

  return (
    <QueryScreen query={companyQuery}>
      {(company) => (
        <>
          <Wordmark />
          <AppText variant="section" role="heading">
            {t('home.greeting', { name: user.name })}
          </AppText>
          <Hero>
            <StatusBadge status={company.status} />
            <AppText variant="hero" color="onBrand">
              {t('common.points', { count: company.points })}
            </AppText>
            <Button
              variant="inverse"
              icon="scan-outline"
              label={t('home.scan')}
              onPress={() => navigation.navigate('Scan')}
            />
          </Hero>
        </>
      )}
    </QueryScreen>
  );
}
