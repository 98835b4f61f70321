import PictureIcon from '@mui/icons-material/AddPhotoAlternateOutlined';
import TableIcon from '@mui/icons-material/TableChartOutlined';
import { Menu, MenuItem, ToggleButton, ToggleButtonGroup } from '@mui/material';
import { useTiptapEditor } from 'ra-input-rich-text';
import { useState } from 'react';
import { useNotify } from 'react-admin';
import { useDropzone } from 'react-dropzone';
import { httpClient } from '../../../api/httpClient';
import { useApiMutation } from '../../../hooks/useApi';

const TABLE_COMMAND_LABELS = {
  insertTable: 'Insert table',
  addRowAfter: 'Add row',
  addColumnAfter: 'Add column',
  deleteRow: 'Delete row',
  deleteColumn: 'Delete column',
  deleteTable: 'Delete table',
};

export function TableButton() {
  const editor = useTiptapEditor();
  const [menuAnchor, setMenuAnchor] = useState(null);

  function runCommand(commandName) {
    setMenuAnchor(null);
    editor.chain().focus()[commandName]().run();
  }

  return (
    <ToggleButtonGroup>
      <ToggleButton
        value="table"
        title="Table"
        onClick={(event) => setMenuAnchor(event.currentTarget)}
      >
        <TableIcon fontSize="inherit" />
      </ToggleButton>
      {menuAnchor && (
        <Menu open anchorEl={menuAnchor} onClose={() => setMenuAnchor(null)} disableRestoreFocus>
          {Object.entries(TABLE_COMMAND_LABELS).map(([commandName, label]) => (
            <MenuItem
              key={commandName}
              disabled={!editor.can()[commandName]()}
              onClick={() => runCommand(commandName)}
            >
              {label}
            </MenuItem>
          ))}
        </Menu>
      )}
    </ToggleButtonGroup>
  );
}

export function PictureButton() {
  const editor = useTiptapEditor();
  const showNotification = useNotify();
  const upload = useApiMutation((file) => httpClient.postForm('/news/pictures', { file }), {
    // Without a following paragraph, the picture stays selected and the next keystroke replaces it.
    onSuccess: ({ url }) =>
      editor.chain().focus().setImage({ src: url }).createParagraphNear().run(),
    onError: (error) => showNotification(error.message, { type: 'error' }),
  });
  const { getInputProps, open } = useDropzone({
    multiple: false,
    onDropAccepted: ([file]) => upload.mutate(file),
  });

  return (
    <>
      <input {...getInputProps({ 'aria-label': 'File for the text' })} />
      <ToggleButton
        value="picture"
        title="Add picture to the text"
        disabled={upload.isPending}
        onClick={open}
      >
        <PictureIcon fontSize="inherit" />
      </ToggleButton>
    </>
  );
}
