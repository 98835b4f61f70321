import { Alert, Box, Stack } from '@mui/material';
import {
  BooleanInput,
  DateInput,
  FormDataConsumer,
  required,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { CreatePage, EditPage } from '../../../components/FormPages';
import { formatProduct, ProductInput } from '../products/ProductReferences';
import { ImpactSummary } from './ImpactSummary';

// While a year is being typed, the input reports dates such as 0020-03-01.
const EARLIEST_DATE = '1900-01-01';

function hasValidScope({ materialNumber, producedFrom, producedUntil }) {
  const dates = [EARLIEST_DATE, producedFrom, producedUntil].filter(Boolean);
  return Boolean(materialNumber) && dates.slice(1).every((date, index) => date >= dates[index]);
}

function ScopeInputs({ isPublished }) {
  const notice = useRecordContext();
  return (
    <>
      {isPublished ? (
        <TextInput
          source="productName"
          label="Product"
          helperText="Cannot be changed after publication."
          format={() => formatProduct(notice)}
          readOnly
        />
      ) : (
        <ProductInput source="materialNumber" label="Product" validate={required()} />
      )}
      <Stack direction={{ sm: 'row' }} sx={{ width: '100%', columnGap: 2 }}>
        <DateInput
          source="producedFrom"
          label="Made on or after"
          helperText="Leave empty to include all earlier units."
        />
        <DateInput
          source="producedUntil"
          label="Made on or before"
          helperText="Leave empty to include all later units."
        />
      </Stack>
      <FormDataConsumer>
        {({ formData }) =>
          hasValidScope(formData) && (
            <Box sx={{ width: '100%', my: 1.5 }}>
              <ImpactSummary notice={formData} />
            </Box>
          )
        }
      </FormDataConsumer>
    </>
  );
}

function NoticeInputs() {
  const isPublished = useRecordContext()?.state === 'published';

  return (
    <>
      {isPublished && (
        <Alert severity="warning" sx={{ width: '100%', mb: 2 }}>
          Saving changes the notice in the app at once, and notifies companies of the serial numbers
          that a wider range adds.
        </Alert>
      )}
      <ScopeInputs isPublished={isPublished} />
      <TextInput
        source="title"
        helperText="Name the hazard in a few words."
        validate={required()}
      />
      <TextInput
        source="description"
        label="What can happen"
        multiline
        minRows={3}
        validate={required()}
      />
      <TextInput
        source="instructions"
        label="What to do"
        helperText={
          isPublished ? undefined : 'Saving keeps a draft. You publish it on the next page.'
        }
        multiline
        minRows={3}
        validate={required()}
      />
      {isPublished && (
        <BooleanInput
          source="announcesCorrection"
          label="Send the correction to the companies already notified"
          helperText="Switch this off for a change that does not affect what they must do."
          defaultValue
        />
      )}
    </>
  );
}

export function SafetyNoticeCreate() {
  return (
    <CreatePage title="New safety notice" redirect="show">
      <NoticeInputs />
    </CreatePage>
  );
}

export function SafetyNoticeEdit() {
  return (
    <EditPage redirect="show">
      <NoticeInputs />
    </EditPage>
  );
}
