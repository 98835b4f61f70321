import { Card, LinearProgress } from '@mui/material';
import { useState } from 'react';
import {
  Create,
  DeleteWithConfirmButton,
  EditBase,
  RecordRepresentation,
  SaveButton,
  SimpleForm,
  Title,
  Toolbar,
  useEditContext,
} from 'react-admin';
import { getChangedFields } from '../api/getChangedFields';
import { useMissingRecordRedirect } from '../hooks/useMissingRecordRedirect';
import { LoadError } from './LoadError';

const PAGE_STYLE = { maxWidth: 920 };

function RecordForm({ isDeletable, children, ...formProps }) {
  const toolbar = (
    <Toolbar sx={{ justifyContent: 'space-between' }}>
      <SaveButton />
      {isDeletable && (
        <DeleteWithConfirmButton
          confirmTitle="Delete permanently?"
          confirmContent={<RecordRepresentation />}
        />
      )}
    </Toolbar>
  );
  return (
    <SimpleForm toolbar={toolbar} warnWhenUnsavedChanges {...formProps}>
      {children}
    </SimpleForm>
  );
}

/** `children` are the inputs. Other props go to react-admin's `Create`. */
export function CreatePage({ defaultValues, children, ...createProps }) {
  return (
    <Create redirect="list" sx={PAGE_STYLE} {...createProps}>
      <RecordForm defaultValues={defaultValues}>{children}</RecordForm>
    </Create>
  );
}

/** Edits the record as it was loaded when the page opened, so that no refetch resets the input. */
function ChangesForm({ transform = (values) => values, ...formProps }) {
  const { record, error, isFetching, refetch, save } = useEditContext();
  const [loadedRecord, setLoadedRecord] = useState(null);
  if (record && record.id !== loadedRecord?.id && !isFetching && !error) {
    setLoadedRecord(record);
  }

  if (!loadedRecord || loadedRecord.id !== record?.id) {
    return error ? <LoadError query={{ error, refetch }} /> : <LinearProgress />;
  }
  return (
    <RecordForm
      record={loadedRecord}
      onSubmit={(values) => save(getChangedFields(loadedRecord, transform(values, loadedRecord)))}
      {...formProps}
    />
  );
}

/**
 * Sends only the changed fields of `transform(values, loadedRecord)`. Waits for the server, so that
 * its validation errors appear at their fields.
 */
export function EditPage({ isDeletable, transform, queryOptions, children, ...editProps }) {
  return (
    <EditBase
      mutationMode="pessimistic"
      queryOptions={{
        onError: useMissingRecordRedirect(),
        refetchOnMount: 'always',
        ...queryOptions,
      }}
      // `requireAuth` has checked the session. A second check would delay the fetch of the record.
      disableAuthentication
      {...editProps}
    >
      <Title title={<RecordRepresentation />} />
      <Card sx={{ ...PAGE_STYLE, mt: 2 }}>
        <ChangesForm isDeletable={isDeletable} transform={transform}>
          {children}
        </ChangesForm>
      </Card>
    </EditBase>
  );
}
