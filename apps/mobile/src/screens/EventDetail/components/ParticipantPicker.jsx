import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/ui/ChoiceRow/ChoiceRow';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { QueryFallback } from '../../../components/ui/QueryFallback/QueryFallback';
import { useCompanyUsers } from '../../../hooks/useCompany';
import { useCurrentUser } from '../../../providers/CurrentUserProvider';
import { hasSeat } from '../../../utils/eventRules';

export function ParticipantPicker({ event, selectedIds, onChange }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const usersQuery = useCompanyUsers();

  function toggleUser(userId) {
    onChange(
      selectedIds.includes(userId)
        ? selectedIds.filter((id) => id !== userId)
        : [...selectedIds, userId],
    );
  }

  if (!usersQuery.data) {
    return <QueryFallback query={usersQuery} />;
  }
  const users = [currentUser, ...usersQuery.data.filter(({ id }) => id !== currentUser.id)];
  return (
    <ListGroup>
      {users.map(({ id, name }) => (
        <ChoiceRow
          key={id}
          role="checkbox"
          label={id === currentUser.id ? t('bookings.ownName', { name }) : name}
          description={hasSeat(event, id) && t('bookings.alreadyBooked')}
          isSelected={selectedIds.includes(id) || hasSeat(event, id)}
          isDisabled={hasSeat(event, id)}
          onPress={() => toggleUser(id)}
        />
      ))}
    </ListGroup>
  );
}
