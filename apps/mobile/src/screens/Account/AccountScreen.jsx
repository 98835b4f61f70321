import { useTranslation } from 'react-i18next';
import { UserCard } from '../../components/accounts/IdentityCard/UserCard';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../components/ui/ListRow/ListRow';
import { Screen } from '../../components/ui/Screen/Screen';
import { useCompany } from '../../hooks/useCompany';
import { useUserRefreshOnFocus } from '../../hooks/useProfile';
import { useCurrentUser } from '../../providers/CurrentUserProvider';
import { ServiceSection } from './components/ServiceSection';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { data: company } = useCompany();
  useUserRefreshOnFocus();

  return (
    <Screen title={t('tabs.account')}>
      <UserCard user={user} subtitle={company?.name} />
      <ServiceSection />
      <ListGroup>
        <ListRow
          icon="notifications-outline"
          tone="neutral"
          title={t('account.notifications')}
          onPress={() => navigation.navigate('NotificationList')}
        />
        <ListRow
          icon="business-outline"
          tone="neutral"
          title={t('company.title')}
          subtitle={t(`account.${user.role}CompanyHint`)}
          onPress={() => navigation.navigate('Company')}
        />
        <ListRow
          icon="person-outline"
          tone="neutral"
          title={t('profile.title')}
          subtitle={t('account.profileHint')}
          onPress={() => navigation.navigate('UserProfile')}
        />
      </ListGroup>
    </Screen>
  );
}
