import { Stack, Typography } from '@mui/material';
import { required, TextInput, useRecordContext } from 'react-admin';
import { getChangedFields } from '../../../api/getChangedFields';
import { CountryInput } from '../../../components/CountryInput';
import { CreatePage, EditPage } from '../../../components/FormPages';

const ROW_PROPS = { direction: { sm: 'row' }, sx: { width: '100%', columnGap: 2 } };

function SectionHeading({ title, hint }) {
  return (
    <>
      <Typography variant="h6" component="h2" sx={{ mt: 1 }}>
        {title}
      </Typography>
      <Typography variant="body2" color="text.secondary" sx={{ mb: 1.5 }}>
        {hint}
      </Typography>
    </>
  );
}

/** Autofill would enter the administrator's own details. */
function ContactInput({ name, ...inputProps }) {
  return <TextInput source={`consumerContact.${name}`} autoComplete="off" {...inputProps} />;
}

function RequestInputs() {
  const request = useRecordContext();
  const hasOffers = request?.offerCount > 0;

  return (
    <>
      <SectionHeading
        title="Job"
        hint={
          hasOffers
            ? 'The location is fixed once a request is offered, and the description once it is accepted.'
            : 'Saving offers it to the country’s verified Gold companies whose postcode starts with the same two characters.'
        }
      />
      <Stack {...ROW_PROPS}>
        <CountryInput source="country" readOnly={hasOffers} validate={required()} />
        <TextInput
          source="postcode"
          autoComplete="off"
          readOnly={hasOffers}
          validate={required()}
        />
      </Stack>
      <TextInput
        source="description"
        multiline
        minRows={4}
        readOnly={request?.state === 'accepted'}
        validate={required()}
      />
      <SectionHeading title="Consumer" hint="Only the company that accepts sees these details." />
      <Stack {...ROW_PROPS}>
        <ContactInput name="name" label="Name" validate={required()} />
        <ContactInput name="street" label="Street" />
      </Stack>
      <Stack {...ROW_PROPS}>
        <ContactInput name="email" label="E-mail address" validate={required()} />
        <ContactInput name="phone" label="Phone" type="tel" />
      </Stack>
    </>
  );
}

export function CustomerRequestCreate() {
  return (
    <CreatePage title="New customer request" redirect="show">
      <RequestInputs />
    </CreatePage>
  );
}

/** `EditPage` would send the whole contact, and so overwrite a concurrent change to another field. */
function omitUnchangedContactFields({ consumerContact, ...fields }, request) {
  const contactChanges = getChangedFields(request.consumerContact, consumerContact);
  return Object.keys(contactChanges).length > 0
    ? { ...fields, consumerContact: contactChanges }
    : fields;
}

export function CustomerRequestEdit() {
  return (
    <EditPage redirect="show" transform={omitUnchangedContactFields}>
      <RequestInputs />
    </EditPage>
  );
}
