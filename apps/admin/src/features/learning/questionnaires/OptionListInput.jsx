import AddIcon from '@mui/icons-material/Add';
import RemoveIcon from '@mui/icons-material/Close';
import { Button, Stack } from '@mui/material';
import { required, TextInput } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { EditorIconButton } from '../../../components/EditorIconButton';

const MIN_OPTION_COUNT = 2;
const MAX_OPTION_COUNT = 10;

/** Edits the array of strings at `source`. `renderMarker(index)` precedes each input. */
export function OptionListInput({ source, readOnly, renderMarker, onRemove }) {
  const { setValue } = useFormContext();
  const storedOptions = useWatch({ name: source }) ?? [];
  // A survey question whose type was just changed to choice has no options yet.
  const options = Array.from(
    { length: Math.max(storedOptions.length, MIN_OPTION_COUNT) },
    (value, index) => storedOptions[index] ?? '',
  );

  function removeOption(index) {
    setValue(source, options.toSpliced(index, 1), { shouldDirty: true });
    onRemove?.(index);
  }

  return (
    <>
      {options.map((option, index) => (
        <Stack key={index} direction="row" sx={{ alignItems: 'flex-start', gap: 0.5 }}>
          {renderMarker?.(index)}
          <TextInput
            source={`${source}.${index}`}
            label={`Answer ${index + 1}`}
            helperText={false}
            readOnly={readOnly}
            validate={required()}
          />
          {!readOnly && (
            <EditorIconButton
              label={`Remove answer ${index + 1}`}
              icon={RemoveIcon}
              disabled={options.length === MIN_OPTION_COUNT}
              onClick={() => removeOption(index)}
              sx={{ mt: 1.25 }}
            />
          )}
        </Stack>
      ))}
      {!readOnly && (
        <Button
          size="small"
          startIcon={<AddIcon />}
          disabled={options.length >= MAX_OPTION_COUNT}
          onClick={() => setValue(source, [...options, ''], { shouldDirty: true })}
        >
          Add answer
        </Button>
      )}
    </>
  );
}
