import AddIcon from '@mui/icons-material/Add';
import DeleteIcon from '@mui/icons-material/DeleteOutlined';
import { Button, Stack, Typography } from '@mui/material';
import { required, TextInput, useRegisterMutationMiddleware } from 'react-admin';
import { useFieldArray } from 'react-hook-form';
import { EditorIconButton } from '../../../components/EditorIconButton';
import { MoveButtons } from '../../../components/MoveButtons';

// The server's `specs` and `specLabels` are the form's `specRows` of `{label, value}`.

export function addSpecRows(product) {
  const specRows = (product.specLabels ?? []).map((label) => ({
    label,
    value: product.specs[label],
  }));
  return { ...product, specRows };
}

/** Sends `specRows` as `specs`, and moves the server's error for a label to its row. */
async function saveSpecRows(resource, params, saveRecord) {
  const { specRows, ...fields } = params.data;
  if (!specRows) {
    return saveRecord(resource, params);
  }
  const specLabels = specRows.map(({ label }) => label);
  const specs = Object.fromEntries(specRows.map(({ label, value }) => [label, value]));
  try {
    return await saveRecord(resource, { ...params, data: { ...fields, specs, specLabels } });
  } catch (error) {
    if (error.body?.errors) {
      const entries = Object.entries(error.body.errors).map(([path, message]) => {
        const index = specRows.findIndex(({ label }) => path === `specs.${label}`);
        return [index === -1 ? path : `specRows.${index}.value`, message];
      });
      error.body.errors = Object.fromEntries(entries);
    }
    throw error;
  }
}

function normalizeLabel(label) {
  return (label ?? '').replace(/[\s_]/g, '').toLowerCase();
}

/** The server cannot report a repeated label, since `specs` would hold only its last value. */
function validateLabel(label, { specRows }) {
  const labelKey = normalizeLabel(label);
  if (!labelKey) {
    return 'Required';
  }
  const matchingRows = specRows.filter((row) => normalizeLabel(row.label) === labelKey);
  return matchingRows.length > 1 ? 'This label is used twice' : undefined;
}

export function SpecificationsInput() {
  const { fields, append, move, remove } = useFieldArray({ name: 'specRows' });
  useRegisterMutationMiddleware(saveSpecRows);

  return (
    <>
      <Typography variant="h6" component="h2" sx={{ mt: 2 }}>
        Specifications
      </Typography>
      <Typography variant="body2" color="text.secondary" sx={{ mb: 1 }}>
        The app shows them in this order.
      </Typography>
      {fields.map(({ id }, index) => (
        <Stack
          key={id}
          role="group"
          aria-label={`Specification ${index + 1}`}
          direction="row"
          sx={{ width: '100%', gap: 2, alignItems: 'flex-start' }}
        >
          <TextInput
            source={`specRows.${index}.label`}
            label="Label"
            helperText={false}
            validate={[required(), validateLabel]}
          />
          <TextInput
            source={`specRows.${index}.value`}
            label="Value"
            helperText={false}
            validate={required()}
          />
          <Stack direction="row" sx={{ mt: 1.25 }}>
            <MoveButtons index={index} itemCount={fields.length} onMove={move} />
            <EditorIconButton
              label="Remove specification"
              icon={DeleteIcon}
              onClick={() => remove(index)}
            />
          </Stack>
        </Stack>
      ))}
      <Button size="small" startIcon={<AddIcon />} onClick={() => append({ label: '', value: '' })}>
        Add specification
      </Button>
    </>
  );
}
