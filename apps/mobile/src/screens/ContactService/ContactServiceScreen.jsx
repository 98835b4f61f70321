import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText/AppText';
import { DiscardDraftButton } from '../../components/ui/DiscardDraftButton/DiscardDraftButton';
import { SendButton } from '../../components/after-sales/MessageForm/SendButton';
import { DraftNotice } from '../../components/ui/DraftNotice/DraftNotice';
import { Screen } from '../../components/ui/Screen/Screen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTicketForm } from '../../hooks/useTickets';
import { TicketFields } from './components/TicketFields';

function mergeParams(values, { product, scannedCode, topic }) {
  return {
    ...values,
    product: product ?? values.product,
    scannedCode: scannedCode ?? values.scannedCode,
    topic: topic || values.topic || (product || scannedCode ? 'product' : ''),
  };
}

export function ContactServiceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useTicketForm((ticket) => {
    if (navigation.isFocused()) {
      navigation.replace('TicketThread', { ticketId: ticket.id });
    }
  });
  const { setValues } = form;

  // Params are consumed, or a removed product would come back after an expired session.
  useEffect(() => {
    if (route.params) {
      setValues((values) => mergeParams(values, route.params));
      navigation.replaceParams(undefined);
    }
  }, [navigation, route.params, setValues]);

  // A product alone is no draft: it would be attached to the next, unrelated ticket.
  const discardEmptyDraft = useEffectEvent(() => {
    if (!form.hasContent) {
      form.discardDraft();
    }
  });
  useEffect(() => navigation.addListener('beforeRemove', () => discardEmptyDraft()), [navigation]);

  return (
    <Screen>
      <DraftNotice form={form} />
      <TicketFields form={form} />
      <SendButton form={form} />
      {!isOnline && (
        <AppText variant="metadata" color="muted" align="center">
          {t('tickets.offlineHint')}
        </AppText>
      )}
      {form.hasContent && !form.isSubmitting && (
        <DiscardDraftButton form={form} message={t('tickets.discardMessage')} />
      )}
    </Screen>
  );
}
