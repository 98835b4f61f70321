import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../../components/ui/ErrorNotice/ErrorNotice';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Notice } from '../../../components/ui/Notice/Notice';
import { Section } from '../../../components/ui/Section/Section';
import { SubmitButton } from '../../../components/ui/SubmitButton/SubmitButton';
import { useFileOpening, useFileSharing } from '../../../hooks/useFiles';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { ResendSheet } from './ResendSheet';

const ICONS_BY_CONFIRMATION_STATE = {
  queued: { icon: 'paper-plane-outline', tone: 'neutral' },
  delayed: { icon: 'time-outline', tone: 'warning' },
  discarded: { icon: 'alert-circle-outline', tone: 'danger' },
  sent: { icon: 'checkmark', tone: 'success' },
};

const HINT_KEYS = { delayed: 'warrantyDetail.delayHint', discarded: 'warrantyDetail.discardHint' };

export function CertificateSection({ warranty }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const opening = useFileOpening();
  const sharing = useFileSharing();
  const [isResending, setIsResending] = useState(false);
  const { certificateUrl, serial, consumerEmail, confirmationState } = warranty;
  const hintKey = HINT_KEYS[confirmationState];
  const file = { url: certificateUrl, title: t('warrantyDetail.fileTitle', { serial }) };

  return (
    <Section title={t('warrantyDetail.certificate')}>
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          tone={isOnline ? 'primary' : 'neutral'}
          title={t('warrantyDetail.open')}
          subtitle={t(isOnline ? 'warrantyDetail.fileType' : 'warrantyDetail.needsConnection')}
          onPress={isOnline ? () => opening.openFile(file) : undefined}
          action={
            <IconButton
              icon="share-outline"
              color="primary"
              label={t('warrantyDetail.share')}
              isDisabled={!isOnline || sharing.isPending}
              onPress={() => sharing.shareFile(file)}
            />
          }
        />
        <ListRow
          {...ICONS_BY_CONFIRMATION_STATE[confirmationState]}
          title={t(`warrantyDetail.confirmationStates.${confirmationState}`)}
          subtitle={hintKey ? t(hintKey) : consumerEmail}
        />
      </ListGroup>
      <ErrorNotice error={sharing.error ?? opening.error} />
      {warranty.remainingResendCount > 0 ? (
        <SubmitButton
          label={t('warrantyDetail.resend')}
          icon="mail-outline"
          variant="secondary"
          onPress={() => setIsResending(true)}
        />
      ) : (
        <Notice tone="neutral" message={t('errors.RESEND_LIMIT_REACHED')} />
      )}
      {isResending && <ResendSheet warranty={warranty} onClose={() => setIsResending(false)} />}
    </Section>
  );
}
