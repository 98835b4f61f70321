import ImportIcon from '@mui/icons-material/UploadFileOutlined';
import { Button, LinkBase } from 'react-admin';

export function ImportLink({ kindId }) {
  return (
    <Button component={LinkBase} to={`/imports?kind=${kindId}`} label="Import">
      <ImportIcon />
    </Button>
  );
}
