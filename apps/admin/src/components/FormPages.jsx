import {
  Create,
  DeleteWithConfirmButton,
  Edit,
  RecordRepresentation,
  SaveButton,
  SimpleForm,
  Toolbar,
} from 'react-admin';

const PAGE_STYLE = { maxWidth: 920 };

function RecordForm({ isDeletable, defaultValues, children }) {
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
    <SimpleForm toolbar={toolbar} defaultValues={defaultValues} warnWhenUnsavedChanges>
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

/** Waits for the server, so that its validation errors appear at their fields. */
export function EditPage({ isDeletable, children, ...editProps }) {
  return (
    <Edit
      mutationMode="pessimistic"
      title={<RecordRepresentation />}
      actions={false}
      sx={PAGE_STYLE}
      {...editProps}
    >
      <RecordForm isDeletable={isDeletable}>{children}</RecordForm>
    </Edit>
  );
}
