import { Button } from '@mui/material';
import { useGetIdentity, useNotify, useUpdate } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';

export function AssignButton({ ticket }) {
  const { identity } = useGetIdentity();
  const showNotification = useNotify();
  const isAssignedToCurrentUser = ticket.assigneeId === identity?.id;
  const [updateTicket, { isPending }] = useUpdate(
    'tickets',
    { id: ticket.id, data: { assigneeId: isAssignedToCurrentUser ? null : identity?.id } },
    { onError: (error) => showNotification(error.message, { type: 'error' }) },
  );

  return (
    <Button
      size="small"
      variant="outlined"
      disabled={!identity}
      loading={isPending}
      onClick={() => updateTicket()}
    >
      {isAssignedToCurrentUser ? 'Unassign' : 'Assign to me'}
    </Button>
  );
}

export function StatusButton({ ticket }) {
  function changeStatus(status) {
    return httpClient.patch(`/tickets/${ticket.id}`, { status });
  }

  return ticket.status === 'closed' ? (
    <ActionButton
      label="Reopen"
      title={`Reopen ticket #${ticket.number}?`}
      message="It returns to the queue of open tickets."
      successMessage="Ticket reopened"
      onSubmit={() => changeStatus('open')}
    />
  ) : (
    <ActionButton
      label="Close ticket"
      title={`Close ticket #${ticket.number}?`}
      message={`${ticket.userName} can open it again by replying.`}
      successMessage="Ticket closed"
      onSubmit={() => changeStatus('closed')}
    />
  );
}
