import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/Avatar/Avatar';
import { Pill } from '../../ui/Pill/Pill';
import { IdentityCard } from './IdentityCard';

export function UserCard({ user, subtitle = user.email }) {
  const { t } = useTranslation();

  return (
    <IdentityCard
      leading={<Avatar name={user.name} isLarge />}
      name={user.name}
      subtitle={subtitle}
      badge={
        <Pill
          label={t(`roles.${user.role}`)}
          tone={user.role === 'owner' ? 'primary' : 'neutral'}
        />
      }
    />
  );
}
