import ImageIcon from '@mui/icons-material/ImageOutlined';
import { Avatar, Button, FormHelperText, Stack } from '@mui/material';
import { useState } from 'react';
import { useRecordContext, useResourceContext } from 'react-admin';
import { useDropzone } from 'react-dropzone';
import { httpClient } from '../api/httpClient';
import { useApiMutation } from '../hooks/useApi';

const SQUARE_FRAME = { aspectRatio: 1, objectFit: 'contain' };
const IMAGE_STYLE = {
  border: 1,
  borderColor: 'divider',
  bgcolor: 'background.paper',
  color: 'text.secondary',
};

/** `frame` is the `{aspectRatio, objectFit}` with which the app shows the picture. */
export function RecordImage({ imageUrl, height, frame = SQUARE_FRAME }) {
  return (
    <Avatar
      variant="rounded"
      src={imageUrl}
      alt="Picture"
      sx={{
        ...IMAGE_STYLE,
        width: height * frame.aspectRatio,
        height,
        img: { objectFit: frame.objectFit },
      }}
    >
      <ImageIcon />
    </Avatar>
  );
}

/** Saves the picture at once, apart from the form around it. */
export function RecordImageEditor({ frame }) {
  const resource = useResourceContext();
  const record = useRecordContext();
  const [changedRecord, setChangedRecord] = useState(null);
  const { imageUrl } = changedRecord ?? record;
  const path = `/${resource}/${encodeURIComponent(record.id)}/image`;
  const mutation = useApiMutation(
    (file) => (file ? httpClient.putForm(path, { file }) : httpClient.delete(path)),
    {
      onSuccess: (result) => setChangedRecord(result),
    },
  );
  const { getRootProps, getInputProps, open } = useDropzone({
    multiple: false,
    noClick: true,
    noKeyboard: true,
    onDropAccepted: ([file]) => mutation.mutate(file),
  });

  return (
    <Stack direction="row" sx={{ mb: 2, gap: 2, alignItems: 'center' }} {...getRootProps()}>
      <RecordImage imageUrl={imageUrl} height={120} frame={frame} />
      <div>
        <input {...getInputProps({ 'aria-label': 'Picture file' })} />
        <Stack direction="row" spacing={1}>
          <Button variant="outlined" size="small" loading={mutation.isPending} onClick={open}>
            {imageUrl ? 'Replace picture' : 'Add picture'}
          </Button>
          {imageUrl && (
            <Button
              size="small"
              color="error"
              disabled={mutation.isPending}
              onClick={() => mutation.mutate(null)}
            >
              Remove picture
            </Button>
          )}
        </Stack>
        <FormHelperText error={mutation.isError}>
          {mutation.error?.message ?? 'JPEG, PNG or WebP. A picture is saved at once.'}
        </FormHelperText>
      </div>
    </Stack>
  );
}
