import { Alert, Stack } from '@mui/material';
import { RadioButtonGroupInput, required, TextInput, useRecordContext } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { CreatePage, EditPage } from '../../../components/FormPages';
import { IntegerInput } from '../../../components/IntegerInput';
import { PublicationInput } from '../../../components/Publication';
import { TimestampInput } from '../../../components/TimestampInput';
import { MODE_CHOICES } from './eventChoices';

const ROW_STYLE = { width: '100%', gap: 2 };
const TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

function clearHiddenField(event) {
  return { ...event, [event.mode === 'online' ? 'location' : 'joiningUrl']: null };
}

function VenueInput() {
  return useWatch({ name: 'mode' }) === 'online' ? (
    <TextInput
      key="joiningUrl"
      source="joiningUrl"
      label="Joining link"
      helperText="Only those who have booked see it. You can add it later."
    />
  ) : (
    <TextInput
      key="location"
      source="location"
      helperText="The venue with its city, then its address. Lists in the app show only the beginning."
    />
  );
}

function ParticipantNotice() {
  const { state, seatsTaken } = useRecordContext();
  if (state !== 'upcoming' || seatsTaken === 0) {
    return null;
  }
  return (
    <Alert severity="info" sx={{ width: '100%', mb: 2 }}>
      If you change the time, format, location or joining link, everyone who has booked is notified
      in the app and by e-mail.
    </Alert>
  );
}

function EventInputs() {
  return (
    <>
      <TextInput source="title" validate={required()} />
      <TextInput source="description" multiline minRows={4} />
      <Stack direction="row" sx={ROW_STYLE}>
        <TimestampInput
          source="startsAt"
          label="Start"
          helperText={`In your time zone, ${TIME_ZONE}.`}
          validate={required()}
        />
        <TimestampInput source="endsAt" label="End" validate={required()} />
      </Stack>
      <RadioButtonGroupInput
        source="mode"
        label="Format"
        choices={MODE_CHOICES}
        helperText={false}
      />
      <VenueInput />
      <Stack direction="row" sx={ROW_STYLE}>
        <IntegerInput source="capacity" label="Seats" validate={required()} />
        <IntegerInput
          source="points"
          helperText="For the company, per person who attends."
          validate={required()}
        />
      </Stack>
      <PublicationInput />
    </>
  );
}

export function EventCreate() {
  return (
    <CreatePage
      title="New training"
      defaultValues={{ mode: 'onsite' }}
      transform={clearHiddenField}
      redirect="show"
    >
      <EventInputs />
    </CreatePage>
  );
}

export function EventEdit() {
  return (
    <EditPage isDeletable transform={clearHiddenField} redirect="show">
      <ParticipantNotice />
      <EventInputs />
    </EditPage>
  );
}
