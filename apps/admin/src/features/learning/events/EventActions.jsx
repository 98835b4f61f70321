import DuplicateIcon from '@mui/icons-material/ContentCopyOutlined';
import { addMilliseconds, differenceInMilliseconds, isFuture } from 'date-fns';
import { CreateButton, EditButton, required, TextInput } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';
import { TimestampInput } from '../../../components/TimestampInput';

function DuplicateButton({ event }) {
  const { title, description, mode, location, capacity, points } = event;
  return (
    <CreateButton
      label="Duplicate"
      icon={<DuplicateIcon />}
      state={{ record: { title, description, mode, location, capacity, points } }}
    />
  );
}

function validateFutureTime(time) {
  return isFuture(time) ? undefined : 'Must be in the future';
}

function MoveButton({ event }) {
  function moveEvent({ startsAt }) {
    const endsAt = addMilliseconds(
      startsAt,
      differenceInMilliseconds(event.endsAt, event.startsAt),
    );
    return httpClient.patch(`/events/${event.id}`, { startsAt, endsAt });
  }

  return (
    <ActionButton
      label="Move"
      title="Move this training?"
      message="Everyone who has booked keeps the seat, and is notified in the app and by e-mail."
      confirmLabel="Move training"
      successMessage="Training moved"
      defaultValues={{ startsAt: event.startsAt }}
      onSubmit={moveEvent}
    >
      <TimestampInput
        source="startsAt"
        label="New start"
        helperText="The duration stays the same."
        validate={[required(), validateFutureTime]}
      />
    </ActionButton>
  );
}

function CancelButton({ event }) {
  const effect =
    event.state === 'upcoming'
      ? 'Everyone who has booked is notified in the app and by e-mail.'
      : 'Bookings without a recorded attendance are cancelled.';

  return (
    <ActionButton
      label="Cancel training"
      color="error"
      title="Cancel this training?"
      message={`${effect} This cannot be undone.`}
      successMessage="Training cancelled"
      onSubmit={({ reason }) => httpClient.post(`/events/${event.id}/cancel`, { reason })}
    >
      <TextInput source="reason" helperText="The participants see this." multiline />
    </ActionButton>
  );
}

export function EventActions({ event }) {
  const { state, publicationState } = event;
  const isCancellable =
    publicationState === 'published' && ['upcoming', 'attendanceMissing'].includes(state);

  return (
    <>
      <DuplicateButton event={event} />
      {state !== 'cancelled' && <EditButton />}
      {state === 'upcoming' && <MoveButton event={event} />}
      {isCancellable && <CancelButton event={event} />}
    </>
  );
}
