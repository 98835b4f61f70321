import BoldIcon from '@mui/icons-material/FormatBold';
import ItalicIcon from '@mui/icons-material/FormatItalic';
import StrikeIcon from '@mui/icons-material/FormatStrikethrough';
import UnderlineIcon from '@mui/icons-material/FormatUnderlined';
import { ToggleButton, ToggleButtonGroup, Typography } from '@mui/material';
import { useEditorState } from '@tiptap/react';
import { useTiptapEditor } from 'ra-input-rich-text';

// The library's own buttons also offer code and six heading levels, which the app does not show.

const HEADINGS = [
  { level: 2, label: 'Heading' },
  { level: 3, label: 'Subheading' },
];

const MARKS = [
  { name: 'bold', label: 'Bold', Icon: BoldIcon },
  { name: 'italic', label: 'Italic', Icon: ItalicIcon },
  { name: 'underline', label: 'Underline', Icon: UnderlineIcon },
  { name: 'strike', label: 'Strikethrough', Icon: StrikeIcon },
];

function FormatButton({ name, attributes, toggleFormat, ...buttonProps }) {
  const editor = useTiptapEditor();
  const isActive = useEditorState({
    editor,
    selector: (state) => state.editor?.isActive(name, attributes),
  });

  return (
    <ToggleButton
      value={name}
      selected={Boolean(isActive)}
      onClick={() => toggleFormat(editor.chain().focus()).run()}
      {...buttonProps}
    />
  );
}

export function HeadingButtons() {
  return (
    <ToggleButtonGroup>
      {HEADINGS.map(({ level, label }) => (
        <FormatButton
          key={level}
          name="heading"
          attributes={{ level }}
          toggleFormat={(commands) => commands.toggleHeading({ level })}
        >
          <Typography variant="button" sx={{ px: 1, lineHeight: '24px' }}>
            {label}
          </Typography>
        </FormatButton>
      ))}
    </ToggleButtonGroup>
  );
}

export function MarkButtons() {
  return (
    <ToggleButtonGroup>
      {MARKS.map(({ name, label, Icon }) => (
        <FormatButton
          key={name}
          name={name}
          title={label}
          toggleFormat={(commands) => commands.toggleMark(name)}
        >
          <Icon fontSize="inherit" />
        </FormatButton>
      ))}
    </ToggleButtonGroup>
  );
}
