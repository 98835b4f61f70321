import { TextInput } from 'react-admin';
import { CreatePage, EditPage } from '../../../components/FormPages';

/** Also splits at commas, except in a decimal number. */
function splitWords(lines) {
  return (lines ?? [])
    .flatMap((line) => line.split(/(?<!\d),|,(?!\d)/))
    .map((word) => word.trim())
    .filter(Boolean);
}

function validateWords(lines) {
  return splitWords(lines).length < 2 ? 'Enter at least two words' : undefined;
}

function createGroup({ words }) {
  return { words: splitWords(words) };
}

function WordsInput() {
  return (
    <TextInput
      source="words"
      multiline
      minRows={4}
      isRequired
      format={(lines) => (lines ? lines.join('\n') : '')}
      parse={(text) => text.split('\n')}
      validate={validateWords}
      helperText="One word or phrase a line. Each finds all the others, also as a plural and inside compounds."
    />
  );
}

export function SynonymCreate() {
  return (
    <CreatePage title="New synonyms" transform={createGroup}>
      <WordsInput />
    </CreatePage>
  );
}

export function SynonymEdit() {
  return (
    <EditPage isDeletable transform={createGroup}>
      <WordsInput />
    </EditPage>
  );
}
