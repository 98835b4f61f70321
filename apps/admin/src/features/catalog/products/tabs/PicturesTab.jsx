import { Box, Card, Chip, Stack } from '@mui/material';
import { getRecordPath } from '../../../../api/dataProvider';
import { httpClient } from '../../../../api/httpClient';
import { ActionButton } from '../../../../components/ActionButton';
import { FileDropzone } from '../../../../components/FileDropzone';
import { MoveButtons } from '../../../../components/MoveButtons';
import { tones } from '../../../../theme';
import { ProductUploadTable } from '../../media/UploadTable';
import { useUploadQueue } from '../../media/useUploadQueue';
import { useFileOrder } from './useFileOrder';

const GRID_STYLE = {
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fill, minmax(220px, 1fr))',
  gap: 2,
  '&:empty': { display: 'none' },
};
const IMAGE_STYLE = { display: 'block', width: '100%', height: 190, objectFit: 'contain' };
const BADGE_STYLE = { ...tones.primary, position: 'absolute', top: 10, left: 10, fontWeight: 600 };

export function PicturesTab({ product }) {
  const path = `${getRecordPath('products', product.id)}/images`;
  const moveProps = useFileOrder(path, product.images);
  const { enqueueUploads } = useUploadQueue();

  return (
    <>
      <FileDropzone
        title="Drop pictures here"
        hint="JPEG, PNG or WebP, up to 15 MB each. Lists in the app show the first picture."
        buttonLabel="Choose pictures"
        onSelect={(files) =>
          enqueueUploads(files.map((file) => ({ file, products: [product], kind: 'image' })))
        }
      />
      <ProductUploadTable product={product} />
      <Box sx={GRID_STYLE}>
        {product.images.map(({ id, url, thumbnailUrl }, index) => (
          <Card
            key={id}
            role="group"
            aria-label={`Picture ${index + 1}`}
            sx={{ position: 'relative' }}
          >
            <a href={url} target="_blank" rel="noreferrer">
              <Box component="img" src={thumbnailUrl} alt={product.name} sx={IMAGE_STYLE} />
            </a>
            {index === 0 && <Chip size="small" label="Main picture" sx={BADGE_STYLE} />}
            <Stack
              direction="row"
              sx={{ p: 1, pr: 1.5, alignItems: 'center', borderTop: 1, borderColor: 'divider' }}
            >
              <Box sx={{ flex: 1 }}>
                <MoveButtons index={index} isHorizontal {...moveProps} />
              </Box>
              <ActionButton
                label="Delete"
                variant="text"
                color="error"
                title="Delete this picture?"
                message="It disappears from the app. This cannot be undone."
                successMessage="Picture deleted"
                onSubmit={() => httpClient.delete(`${path}/${id}`)}
              />
            </Stack>
          </Card>
        ))}
      </Box>
    </>
  );
}
