import { useTranslation } from 'react-i18next';
import packageJson from '../../../package.json';
import { AppText } from '../../components/ui/AppText/AppText';
import { UserCard } from '../../components/accounts/IdentityCard/UserCard';
import { LegalLinks } from '../../components/accounts/LegalLinks/LegalLinks';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../components/ui/ListRow/ListRow';
import { Screen } from '../../components/ui/Screen/Screen';
import { useCurrentUser } from '../../providers/CurrentUserProvider';
import { LanguageField } from './components/LanguageField';
import { NameForm } from './components/NameForm';
import { SignOutRow } from './components/SignOutRow';

export function UserProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <Screen>
      <UserCard user={user} />
      <NameForm name={user.name} />
      <LanguageField selectedLanguage={user.language} />
      <ListGroup>
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('accountDeletion.title')}
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </ListGroup>
      <LegalLinks />
      <AppText variant="metadata" color="muted" align="center">
        {t('profile.version', { version: packageJson.version })}
      </AppText>
    </Screen>
  );
}
