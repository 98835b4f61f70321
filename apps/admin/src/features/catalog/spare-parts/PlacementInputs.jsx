import AddIcon from '@mui/icons-material/Add';
import DeleteIcon from '@mui/icons-material/DeleteOutlined';
import { Box, Button, FormHelperText, Stack } from '@mui/material';
import { DateInput, TextInput } from 'react-admin';
import { useFieldArray } from 'react-hook-form';
import { EditorIconButton } from '../../../components/EditorIconButton';

const EMPTY_PLACEMENT = { position: null, validFrom: null, validTo: null };
const ROW_STYLE = { gap: 1.5, alignItems: 'flex-start' };

function PlacementHint() {
  return (
    <FormHelperText sx={{ mb: 1 }}>
      The position is the part’s number in the exploded drawing. Leave the dates empty if every unit
      has this part.
    </FormHelperText>
  );
}

function PlacementRow({ sourcePrefix = '', children, ...rowProps }) {
  return (
    <Stack direction="row" sx={ROW_STYLE} {...rowProps}>
      <TextInput
        source={`${sourcePrefix}position`}
        label="Position"
        helperText={false}
        sx={{ maxWidth: 110 }}
      />
      <DateInput source={`${sourcePrefix}validFrom`} label="Made on or after" helperText={false} />
      <DateInput source={`${sourcePrefix}validTo`} label="Made before" helperText={false} />
      {children}
    </Stack>
  );
}

export function PlacementInput() {
  return (
    <>
      <PlacementRow />
      <PlacementHint />
    </>
  );
}

export function PlacementListInput() {
  const { fields, append, remove } = useFieldArray({ name: 'placements' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <PlacementRow
          key={id}
          sourcePrefix={`placements.${index}.`}
          role="group"
          aria-label={`Row ${index + 1}`}
        >
          <Box sx={{ mt: 1.25 }}>
            <EditorIconButton
              label="Remove row"
              icon={DeleteIcon}
              disabled={fields.length === 1}
              onClick={() => remove(index)}
            />
          </Box>
        </PlacementRow>
      ))}
      <PlacementHint />
      <Button size="small" startIcon={<AddIcon />} onClick={() => append(EMPTY_PLACEMENT)}>
        Add position or period
      </Button>
    </>
  );
}
