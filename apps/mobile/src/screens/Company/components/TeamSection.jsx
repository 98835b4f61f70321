import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/ui/Avatar/Avatar';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { QueryFallback } from '../../../components/ui/QueryFallback/QueryFallback';
import { Section } from '../../../components/ui/Section/Section';
import { useCompanyUsers } from '../../../hooks/useCompany';
import { useCurrentUser } from '../../../providers/CurrentUserProvider';

export function TeamSection({ isEditable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const usersQuery = useCompanyUsers();

  return (
    <Section title={t('company.team')}>
      {usersQuery.data ? (
        <ListGroup>
          {usersQuery.data.map(({ id, name, role }) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} />}
              title={id === currentUser.id ? t('company.currentUser', { name }) : name}
              subtitle={t(`roles.${role}`)}
              onPress={
                isEditable ? () => navigation.navigate('TeamMember', { userId: id }) : undefined
              }
            />
          ))}
        </ListGroup>
      ) : (
        <QueryFallback query={usersQuery} />
      )}
    </Section>
  );
}
