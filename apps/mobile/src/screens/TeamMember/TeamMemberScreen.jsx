import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText/AppText';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { UserCard } from '../../components/accounts/IdentityCard/UserCard';
import { Notice } from '../../components/ui/Notice/Notice';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { useCompanyUsers } from '../../hooks/useCompany';
import { useCurrentUser } from '../../providers/CurrentUserProvider';
import { isLastOwner } from '../../utils/isLastOwner';
import { ChangeRoleButton } from './components/ChangeRoleButton';
import { RemoveMemberButton } from './components/RemoveMemberButton';

export function TeamMemberScreen({ route }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const usersQuery = useCompanyUsers();

  function renderActions(member, users) {
    if (isLastOwner(member, users)) {
      return <Notice message={t('teamMember.lastOwner')} />;
    }
    return (
      <>
        {/* The key closes the dialog once the role has changed, so Retry cannot reverse it. */}
        <ChangeRoleButton key={member.role} member={member} />
        {member.id !== currentUser.id && <RemoveMemberButton member={member} />}
      </>
    );
  }

  function renderMember(users) {
    const member = users.find(({ id }) => id === route.params.userId);
    if (!member) {
      return <EmptyState icon="person-remove-outline" message={t('teamMember.missing')} />;
    }
    return (
      <>
        <UserCard user={member} />
        <AppText color="muted">{t(`teamMember.roleDescriptions.${member.role}`)}</AppText>
        {currentUser.role === 'owner' && renderActions(member, users)}
      </>
    );
  }

  return <QueryScreen query={usersQuery}>{renderMember}</QueryScreen>;
}
