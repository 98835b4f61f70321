import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog/ConfirmDialog';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ListRow } from '../../components/ListRow/ListRow';
import { Screen } from '../../components/Screen/Screen';
import { useSessionActions } from '../../hooks/useSession';
import { useCurrentUser } from '../../providers/CurrentUserProvider';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { signOutUser } = useSessionActions();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen title={t('tabs.account')}>
      <ListGroup>
        <ListRow
          icon="create-outline"
          title={t('account.contactService')}
          onPress={() => navigation.navigate('ContactService')}
        />
        <ListRow
          icon="chatbubbles-outline"
          title={t('account.tickets')}
          onPress={() => navigation.navigate('TicketList')}
        />
        <ListRow
          icon="notifications-outline"
          title={t('account.notifications')}
          onPress={() => navigation.navigate('NotificationList')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow icon="person-outline" title={user.name} subtitle={user.email} />
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title={t('account.signOut')}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('account.signOutTitle')}
        message={t('account.signOutMessage')}
        confirmLabel={t('account.signOut')}
        isDestructive
        onConfirm={signOutUser}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
