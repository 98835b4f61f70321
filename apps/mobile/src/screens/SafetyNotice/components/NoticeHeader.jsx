import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText/AppText';
import { ListGroup } from '../../../components/ListGroup/ListGroup';
import { Notice } from '../../../components/Notice/Notice';
import { ProductLinkRow } from '../../../components/ProductRow/ProductLinkRow';
import { SafetyNoticeCard } from '../../../components/SafetyNoticeCard/SafetyNoticeCard';
import { Section } from '../../../components/Section/Section';
import { useCurrentUser } from '../../../providers/CurrentUserProvider';

export function NoticeHeader({ page }) {
  const { notice, product, totalCount, withdrawnAt, withdrawalReason } = page;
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
      <Section title={t('safetyNotice.installations')}>
        <AppText color="muted">{t(`safetyNotice.sources.${role}`)}</AppText>
      </Section>
    </>
  );
}
