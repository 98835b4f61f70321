import { Image } from '@tiptap/extension-image';
import { TableKit } from '@tiptap/extension-table';
import { StarterKit } from '@tiptap/starter-kit';
import {
  ClearButtons,
  LinkButtons,
  ListButtons,
  QuoteButtons,
  RichTextInput,
  RichTextInputToolbar,
} from 'ra-input-rich-text';
import { required } from 'react-admin';
import { tones } from '../../../theme';
import { HeadingButtons, MarkButtons } from './FormatButtons';
import { PictureButton, TableButton } from './InsertButtons';

// Limited to the elements that the server keeps, so that pasted text looks as it will in the app.
const EDITOR_OPTIONS = {
  extensions: [
    StarterKit.configure({
      heading: { levels: [2, 3] },
      link: { openOnClick: false, defaultProtocol: 'https' },
      code: false,
      codeBlock: false,
      trailingNode: false,
    }),
    TableKit,
    // A pasted picture stays visible, so that the server's refusal can name it.
    Image.configure({ allowBase64: true }),
  ],
  editorProps: { attributes: { role: 'textbox', 'aria-label': 'Text', 'aria-multiline': 'true' } },
};

const EDITOR_STYLE = {
  mt: 1,
  mb: 1,
  '& .RaRichTextInput-editorContent .ProseMirror': {
    minHeight: 260,
    p: 2,
    fontSize: 15,
    outlineColor: (theme) => theme.palette.primary.main,
    '&, &:hover, &:focus': { bgcolor: 'background.paper' },
    h2: { mt: 0, mb: 1, fontSize: 18 },
    h3: { mt: 0, mb: 1, fontSize: 16 },
    img: { maxWidth: '100%' },
    table: { width: '100%', mb: 2, borderCollapse: 'collapse' },
    'th, td': { p: 1, border: 1, borderColor: 'divider', textAlign: 'left' },
    a: { color: 'primary.main' },
    blockquote: { mx: 0, p: 2, borderRadius: 1, bgcolor: tones.neutral.backgroundColor },
  },
};

export function BodyInput() {
  return (
    <RichTextInput
      source="body"
      label="Text"
      validate={required()}
      editorOptions={EDITOR_OPTIONS}
      sx={EDITOR_STYLE}
      toolbar={
        <RichTextInputToolbar>
          <HeadingButtons />
          <MarkButtons />
          <ListButtons />
          <LinkButtons />
          <QuoteButtons />
          <TableButton />
          <PictureButton />
          <ClearButtons />
        </RichTextInputToolbar>
      }
    />
  );
}
