import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as ticketsService from '../services/tickets.service';
import { createTicketSubject } from '../utils/ticketSubject';
import { MAX_PHOTO_COUNT, replySchema, ticketSchema } from '../validation/ticket.schemas';
import { useDraftForm } from './useDraftForm';
import { useDraftPhotos } from './useDraftPhotos';
import { usePagedQuery } from './usePagedQuery';

const ticketKeys = {
  all: ['tickets'],
  list: ['tickets', 'list'],
  getDetail: (ticketId) => ['tickets', 'detail', ticketId],
};

export function useTickets() {
  return usePagedQuery({
    queryKey: ticketKeys.list,
    fetchPage: ticketsService.listTickets,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useTicket(ticketId) {
  return useQuery({
    queryKey: ticketKeys.getDetail(ticketId),
    queryFn: () => ticketsService.getTicket(ticketId),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** A draft form with text and photos. `sendMessage` resolves to the ticket. */
function useMessageForm({ draftKey, initialValues, schema, sendMessage, onSent }) {
  const queryClient = useQueryClient();
  const [uploadFraction, setUploadFraction] = useState(0);
  const form = useDraftForm({
    draftKey,
    initialValues: { text: '', photoPaths: [], ...initialValues },
    schema,
    onSubmit: submitMessage,
    onSuccess: handleSuccess,
  });
  const photos = useDraftPhotos(form, MAX_PHOTO_COUNT);
  const abortController = useRef(null);

  // An upload that outlived its screen would delete the draft and photos of the reopened form.
  useEffect(() => () => abortController.current?.abort(), []);

  function submitMessage({ values, idempotencyKey }) {
    setUploadFraction(0);
    abortController.current = new AbortController();
    const photoUris = photos.items.map((photo) => photo.uri);
    return sendMessage(
      { ...values, photoUris },
      { idempotencyKey, onProgress: setUploadFraction, signal: abortController.current.signal },
    );
  }

  function handleSuccess(ticket) {
    queryClient.setQueryData(ticketKeys.getDetail(ticket.id), ticket);
    queryClient.invalidateQueries({ queryKey: ticketKeys.all });
    photos.deleteFiles();
    onSent(ticket);
  }

  function discardDraft() {
    form.discardDraft();
    photos.deleteFiles();
  }

  const hasContent = form.values.text.trim() !== '' || photos.items.length > 0;
  return { ...form, photos, uploadFraction, hasContent, discardDraft };
}

export function useTicketForm(onSent) {
  return useMessageForm({
    draftKey: 'ticket',
    initialValues: createTicketSubject({}),
    schema: ticketSchema,
    sendMessage: (
      { topic, text, product, serial, partNumber, scannedCode, photoUris },
      uploadOptions,
    ) =>
      ticketsService.createTicket(
        {
          topic,
          text,
          materialNumber: product?.materialNumber,
          serial,
          partNumber,
          scannedCode,
          photoUris,
        },
        uploadOptions,
      ),
    onSent,
  });
}

export function useReplyForm(ticketId, onSent) {
  return useMessageForm({
    draftKey: `ticketReply.${ticketId}`,
    schema: replySchema,
    sendMessage: ({ text, photoUris }, uploadOptions) =>
      ticketsService.addReply(ticketId, { text, photoUris }, uploadOptions),
    onSent,
  });
}
