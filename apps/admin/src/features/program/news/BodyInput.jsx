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
          <ClearButtons />
        </RichTextInputToolbar>
      }
    />
  );
}
