import SendIcon from '@mui/icons-material/SendOutlined';
import { Button } from '@mui/material';
import { useState } from 'react';
import { Form, maxLength, required, TextInput, useNotify, useRefresh } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { useApiMutation } from '../../../hooks/useApi';

const EMPTY_REPLY = { text: null };
const TEXT_VALIDATORS = [required(), maxLength(2000)];

export function ReplyForm({ ticketId }) {
  const showNotification = useNotify();
  const refreshPage = useRefresh();
  const [sentReplyCount, setSentReplyCount] = useState(0);
  const mutation = useApiMutation(
    (reply) => httpClient.post(`/tickets/${ticketId}/messages`, reply),
    { onSettled: refreshPage },
  );

  /** Resolves to the server's field errors, which the form shows. */
  async function sendReply(reply) {
    try {
      await mutation.mutateAsync(reply);
      setSentReplyCount(sentReplyCount + 1);
      showNotification('Reply sent', { type: 'success' });
      return undefined;
    } catch (error) {
      showNotification(error.message, { type: 'error' });
      return error.body.errors;
    }
  }

  return (
    <Form
      key={sentReplyCount}
      record={EMPTY_REPLY}
      onSubmit={sendReply}
      warnWhenUnsavedChanges
      disableInvalidFormNotification
    >
      <TextInput
        source="text"
        label="Reply"
        helperText="The installer receives it in the app and by e-mail."
        validate={TEXT_VALIDATORS}
        multiline
        minRows={4}
      />
      <Button
        type="submit"
        variant="contained"
        startIcon={<SendIcon />}
        loading={mutation.isPending}
        sx={{ mt: 1 }}
      >
        Send reply
      </Button>
    </Form>
  );
}
