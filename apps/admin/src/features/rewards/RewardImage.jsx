import RewardIcon from '@mui/icons-material/CardGiftcardOutlined';
import { Avatar, Button, FormHelperText, Stack } from '@mui/material';
import { useState } from 'react';
import { useRecordContext } from 'react-admin';
import { useDropzone } from 'react-dropzone';
import { httpClient } from '../../api/httpClient';
import { useApiMutation } from '../../hooks/useApi';

const IMAGE_STYLE = {
  border: 1,
  borderColor: 'divider',
  bgcolor: 'background.paper',
  color: 'text.secondary',
  img: { objectFit: 'contain' },
};

export function RewardImage({ imageUrl, size }) {
  return (
    <Avatar
      variant="rounded"
      src={imageUrl}
      alt="Reward picture"
      sx={{ ...IMAGE_STYLE, width: size, height: size }}
    >
      <RewardIcon />
    </Avatar>
  );
}

/** Saves the picture at once, without reloading the record, which would reset the form. */
export function RewardImageEditor() {
  const reward = useRecordContext();
  const [changedReward, setChangedReward] = useState(null);
  const { imageUrl } = changedReward ?? reward;
  const path = `/rewards/${reward.id}/image`;
  const mutation = useApiMutation(
    (file) => (file ? httpClient.putForm(path, { file }) : httpClient.delete(path)),
    {
      onSuccess: (result) => setChangedReward(result),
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
      <RewardImage imageUrl={imageUrl} size={120} />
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
