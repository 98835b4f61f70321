import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { Notice } from '../../../components/ui/Notice/Notice';
import { ProductLinkRow } from '../../../components/catalog/ProductRow/ProductLinkRow';
import { SafetyNoticeCard } from '../../../components/catalog/SafetyNoticeCard/SafetyNoticeCard';
import { Section } from '../../../components/ui/Section/Section';
import { useCurrentUser } from '../../../providers/CurrentUserProvider';

export function NoticeHeader({ page }) {
  const {
    notice,
    product,
    totalCount,
    withdrawnAt,
    withdrawalReason,
    unaffectedSerials = [],
  } = page;
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const isWithdrawn = Boolean(withdrawnAt);

  return (
    <>
      {isWithdrawn && (
        <Notice title={t('safetyNotice.withdrawnAt', { withdrawnAt })} message={withdrawalReason} />
      )}
      <ListGroup>
        <ProductLinkRow product={product} />
      </ListGroup>
      <SafetyNoticeCard
        notice={notice}
        isWithdrawn={isWithdrawn}
        summary={!isWithdrawn && t('safetyNotice.affectedCount', { count: totalCount })}
      />
      {!isWithdrawn && unaffectedSerials.length > 0 && (
        <Notice
          tone="success"
          title={t('safetyNotice.noLongerAffected')}
          message={unaffectedSerials.join(', ')}
        />
      )}
      <Section title={t('safetyNotice.installations')}>
        <AppText color="muted">{t(`safetyNotice.sources.${role}`)}</AppText>
      </Section>
    </>
  );
}
