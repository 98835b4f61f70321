import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText/AppText';
import { CloseCompanyButton } from '../../components/accounts/CloseCompanyButton/CloseCompanyButton';
import { RestrictionNotice } from '../../components/accounts/RestrictionNotice/RestrictionNotice';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { useCompany, useCompanyRefetch } from '../../hooks/useCompany';
import { useStatusSummary } from '../../hooks/useLoyalty';
import { useCurrentUser } from '../../providers/CurrentUserProvider';
import { CompanyDetails } from './components/CompanyDetails';
import { InviteSection } from './components/InviteSection';
import { TeamSection } from './components/TeamSection';

export function CompanyScreen() {
  const { t } = useTranslation();
  const isOwner = useCurrentUser().role === 'owner';
  const companyQuery = useCompany();
  const { data: statusSummary } = useStatusSummary();
  const refetch = useCompanyRefetch();

  return (
    <QueryScreen query={{ ...companyQuery, refetch }}>
      {(company) => (
        <>
          {isOwner && <RestrictionNotice statusSummary={statusSummary} />}
          <CompanyDetails company={company} isEditable={isOwner} />
          <TeamSection isEditable={isOwner} />
          {isOwner ? (
            <>
              <InviteSection companyName={company.name} />
              <CloseCompanyButton />
            </>
          ) : (
            <AppText variant="metadata" color="muted" align="center">
              {t('company.readOnly')}
            </AppText>
          )}
        </>
      )}
    </QueryScreen>
  );
}
