import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { SubmitButton } from '../../components/ui/SubmitButton/SubmitButton';
import { useCertificateActions, useCertification } from '../../hooks/useCertifications';
import { ApplicationAction } from './components/ApplicationAction';
import { ApplicationSteps } from './components/ApplicationSteps';
import { CertificateDetails } from './components/CertificateDetails';
import { CertificationHero } from './components/CertificationHero';
import { PhaseNotice } from './components/PhaseNotice';

export function CertificationDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useCertification(route.params.productLineId);
  const actions = useCertificateActions(query);

  function renderFooter(certification) {
    const { state, canApply } = certification;
    const applicationAction = canApply && <ApplicationAction certification={certification} />;
    if (state !== 'approved') {
      return applicationAction;
    }
    return (
      <>
        {applicationAction}
        <SubmitButton
          variant={canApply ? 'secondary' : 'primary'}
          icon="share-outline"
          label={t('certifications.share')}
          error={actions.error}
          isLoading={actions.isPending}
          onPress={actions.shareCertificate}
        />
      </>
    );
  }

  return (
    <QueryScreen query={query} renderFooter={renderFooter}>
      {(certification) => (
        <>
          <CertificationHero certification={certification} />
          <PhaseNotice certification={certification} />
          {certification.state === 'approved' ? (
            <CertificateDetails certification={certification} onOpen={actions.openCertificate} />
          ) : (
            <ApplicationSteps certification={certification} />
          )}
        </>
      )}
    </QueryScreen>
  );
}
