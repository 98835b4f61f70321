import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/ui/Field/TextField';

const MAX_NOTE_LENGTH = 250;

export function NoteField({ initialNote, onChange }) {
  const { t } = useTranslation();
  const form = useFormik({ initialValues: { note: initialNote } });

  function changeNote(note) {
    form.setFieldValue('note', note);
    onChange(note);
  }

  return (
    <TextField
      form={form}
      name="note"
      label={t('partsList.columns.note')}
      hint={t('partsList.noteHint')}
      isOptional
      multiline
      maxLength={MAX_NOTE_LENGTH}
      onChangeText={changeNote}
    />
  );
}
