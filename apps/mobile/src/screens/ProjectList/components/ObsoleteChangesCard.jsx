import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog/ConfirmDialog';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProjectActions } from '../../../hooks/useProjectActions';
import { formatProductName } from '../../../utils/productNames';

/** Reports the `changes` of one project that can no longer be applied, with what was entered. */
export function ObsoleteChangesCard({ changes }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { discardChanges, saveAsNewProject } = useProjectActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const { consumerName, errorCode } = changes.at(-1);
  const reason = useErrorMessage({ code: errorCode });
  const canSaveAsNew = consumerName && changes.some(({ type }) => type.startsWith('create'));

  function formatEntries({ fields, preview }) {
    const { consumerEmail, address, note, serial, installDate } = fields;
    return [
      fields.consumerName,
      consumerEmail,
      address,
      note,
      preview?.product && formatProductName(preview.product),
      serial,
      installDate && formatDate(installDate),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  const lines = changes.map((change) => change.fields && formatEntries(change)).filter(Boolean);
  return (
    <Card>
      <AppText variant="cardTitle">{consumerName ?? t('warranties.erasedConsumer')}</AppText>
      <Notice
        tone="danger"
        title={t('projects.obsolete', { count: changes.length })}
        message={reason}
      />
      {lines.map((line, index) => (
        <AppText key={index} color="muted" selectable>
          {line}
        </AppText>
      ))}
      {canSaveAsNew && (
        <Button
          variant="secondary"
          label={t('projects.saveAsNew')}
          onPress={() => saveAsNewProject(changes)}
        />
      )}
      <Button
        variant="dangerText"
        label={t('common.discard')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('projects.discardTitle')}
        message={t('warrantyForm.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={() => discardChanges((change) => changes.includes(change))}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
