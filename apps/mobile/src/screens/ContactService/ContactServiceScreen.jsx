import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { CallServiceCard } from '../../components/after-sales/CallServiceCard/CallServiceCard';
import { AppText } from '../../components/ui/AppText/AppText';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog/ConfirmDialog';
import { DiscardDraftButton } from '../../components/ui/DiscardDraftButton/DiscardDraftButton';
import { SendButton } from '../../components/after-sales/MessageForm/SendButton';
import { DraftNotice } from '../../components/ui/DraftNotice/DraftNotice';
import { Screen } from '../../components/ui/Screen/Screen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTicketForm } from '../../hooks/useTickets';
import { createTicketSubject, namesOtherSubject } from '../../utils/ticketSubject';
import { TicketFields } from './components/TicketFields';

function applyParams(values, { pickedProduct, ...params }) {
  return pickedProduct
    ? { ...values, product: pickedProduct, topic: values.topic || 'product' }
    : { ...values, ...createTicketSubject(params) };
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
  const hasOtherDraft = form.hasContent && namesOtherSubject(route.params ?? {}, form.values);

  // Clears `route.params` once applied, or a sign-in after expiry would restore a removed product.
  useEffect(() => {
    if (route.params && !hasOtherDraft) {
      setValues((values) => applyParams(values, route.params));
      navigation.replaceParams(undefined);
    }
  }, [hasOtherDraft, navigation, route.params, setValues]);

  // A draft without text or photos would attach its product to the next, unrelated ticket.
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
      <CallServiceCard />
      <ConfirmDialog
        isVisible={hasOtherDraft}
        title={t('tickets.otherDraft.title')}
        message={t('tickets.otherDraft.message')}
        confirmLabel={t('tickets.otherDraft.startNew')}
        cancelLabel={t('tickets.otherDraft.continue')}
        isDestructive
        onConfirm={form.discardDraft}
        onCancel={() => navigation.replaceParams(undefined)}
      >
        <AppText numberOfLines={3}>{form.values.text}</AppText>
      </ConfirmDialog>
    </Screen>
  );
}
