import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button/Button';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { useWarranties } from '../../hooks/useWarranties';
import { GRANT_PERIOD_DAYS } from '../../utils/installDate';
import { AllowanceHeader } from './components/AllowanceHeader';
import { WarrantyCard } from './components/WarrantyCard';

export function WarrantyListScreen({ navigation }) {
  const { t } = useTranslation();
  const warrantiesQuery = useWarranties();
  const allowance = warrantiesQuery.data;
  const isLocked = allowance?.yearlyLimit === 0;
  // Offline and at the yearly limit the form still opens, so that a draft can be written on site.
  const canOpenForm = allowance ? !isLocked : warrantiesQuery.error?.isUnreachable;

  return (
    <ScreenFrame
      footer={
        canOpenForm && (
          <Button
            label={t('warrantyForm.title')}
            icon="add"
            variant={allowance?.remainingCount === 0 ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('WarrantyForm')}
          />
        )
      }
    >
      <PagedList
        query={warrantiesQuery}
        header={allowance && <AllowanceHeader allowance={allowance} />}
        renderItem={(warranty) => (
          <WarrantyCard
            warranty={warranty}
            onPress={() => navigation.navigate('WarrantyDetail', { warrantyId: warranty.id })}
          />
        )}
        emptyState={
          isLocked ? null : (
            <EmptyState
              icon="shield-checkmark-outline"
              title={t('warranties.emptyTitle')}
              message={t('warranties.emptyMessage', { dayCount: GRANT_PERIOD_DAYS })}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
