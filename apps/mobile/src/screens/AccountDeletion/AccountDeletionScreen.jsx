import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { CloseCompanyButton } from '../../components/accounts/CloseCompanyButton/CloseCompanyButton';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog/ConfirmDialog';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../components/ui/ListRow/ListRow';
import { Notice } from '../../components/ui/Notice/Notice';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { SubmitButton } from '../../components/ui/SubmitButton/SubmitButton';
import { useCompanyUsers } from '../../hooks/useCompany';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useDeleteAccount } from '../../hooks/useProfile';
import { useCurrentUser } from '../../providers/CurrentUserProvider';
import { isLastOwner } from '../../utils/isLastOwner';

const CONSEQUENCES = [
  { name: 'access', icon: 'log-out-outline' },
  { name: 'data', icon: 'trash-outline' },
  { name: 'points', icon: 'medal-outline' },
];

export function AccountDeletionScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const usersQuery = useCompanyUsers();
  const { openDialog, dialogProps } = useConfirmedMutation(
    useDeleteAccount({ closeCompany: false }),
  );

  function renderActions(users) {
    if (!isLastOwner(user, users)) {
      return (
        <SubmitButton label={t('accountDeletion.submit')} variant="danger" onPress={openDialog} />
      );
    }
    return (
      <>
        <Notice
          tone="warning"
          title={t('accountDeletion.lastOwnerTitle')}
          message={t('accountDeletion.lastOwnerMessage')}
        />
        {users.length > 1 && (
          <Button
            label={t('accountDeletion.chooseOwner')}
            onPress={() => navigation.navigate('Company')}
          />
        )}
        <CloseCompanyButton isDeletionPreselected />
      </>
    );
  }

  return (
    <QueryScreen query={usersQuery}>
      {(users) => (
        <>
          <ListGroup>
            {CONSEQUENCES.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                tone="neutral"
                title={t(`accountDeletion.${name}.title`)}
              >
                <AppText variant="metadata" color="muted">
                  {t(`accountDeletion.${name}.message`)}
                </AppText>
              </ListRow>
            ))}
          </ListGroup>
          {renderActions(users)}
          <ConfirmDialog
            {...dialogProps}
            title={t('accountDeletion.confirmTitle')}
            message={t('accountDeletion.confirmMessage', { email: user.email })}
            confirmLabel={t('accountDeletion.confirm')}
            isDestructive
          />
        </>
      )}
    </QueryScreen>
  );
}
