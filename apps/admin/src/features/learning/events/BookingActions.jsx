import { Stack } from '@mui/material';
import { useRecordContext } from 'react-admin';
import { httpClient } from '../../../api/httpClient';
import { ActionButton } from '../../../components/ActionButton';

export function BookingActions({ event }) {
  const { id, state, userName, companyName, pointsAwarded } = useRecordContext();
  if (state === 'cancelled') {
    return null;
  }
  const name = userName ?? 'this participant';
  const retainedPointsMessage =
    pointsAwarded > 0 &&
    `${companyName} keeps the ${pointsAwarded} points. You can adjust them on the company’s page.`;

  function changeState(newState) {
    return httpClient.patch(`/bookings/${id}`, { state: newState });
  }

  return (
    <Stack direction="row" spacing={1} sx={{ justifyContent: 'flex-end' }}>
      <ActionButton
        label="Mark attended"
        disabled={state === 'attended'}
        title={`Mark ${name} as attended?`}
        message={
          pointsAwarded === null
            ? `${companyName} earns ${event.points} points.`
            : 'The points for this booking have already been awarded.'
        }
        successMessage="Attendance recorded"
        onSubmit={() => changeState('attended')}
      />
      <ActionButton
        label="Mark no-show"
        disabled={state === 'noShow'}
        title={`Mark ${name} as a no-show?`}
        message={retainedPointsMessage || 'This booking earns no points.'}
        successMessage="No-show recorded"
        onSubmit={() => changeState('noShow')}
      />
      {state === 'booked' ? (
        <ActionButton
          label="Cancel"
          variant="text"
          color="error"
          title={`Cancel the booking of ${name}?`}
          message="The seat becomes free. Only the company can book it again, in the app."
          confirmLabel="Cancel booking"
          successMessage="Booking cancelled"
          onSubmit={() => changeState('cancelled')}
        />
      ) : (
        <ActionButton
          label="Reset"
          variant="text"
          title={`Reset the attendance of ${name}?`}
          message={retainedPointsMessage || 'The booking returns to “Booked”.'}
          successMessage="Attendance reset"
          onSubmit={() => changeState('booked')}
        />
      )}
    </Stack>
  );
}
