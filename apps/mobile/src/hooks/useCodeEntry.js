import { Keyboard } from 'react-native';
import { useCodeLookup } from './useCodeLookup';
import { useForm } from './useForm';
import { parseScanCode } from '../utils/parseScanCode';
import { codeEntrySchema } from '../validation/scan.schemas';

/** `handleScan(scan)` resolves to the lookup's outcome. An unknown code refills the field. */
export function useCodeEntry(handleScan) {
  const lookUpCode = useCodeLookup();
  const form = useForm({
    initialValues: { code: '' },
    schema: codeEntrySchema,
    onSubmit: ({ code }) => {
      sendCode(code);
    },
  });

  async function sendCode(code) {
    const typedValues = form.values;
    Keyboard.dismiss();
    form.resetForm();
    if ((await handleScan(parseScanCode(code))) === 'unknown') {
      form.setFormikState((state) =>
        state.values.code ? state : { ...state, values: typedValues },
      );
    }
  }

  /** A material or part number can have any format, so the catalog overrules the schema. */
  async function sendIfInCatalog(scan) {
    const { outcome, serialRecord } = await lookUpCode(scan);
    if (outcome === 'sparePart' || (outcome === 'found' && !serialRecord)) {
      await sendCode(scan.code);
    }
  }

  function submitCode() {
    const scan = parseScanCode(form.values.code);
    if (scan.code && codeEntrySchema.validate(form.values).error) {
      sendIfInCatalog(scan);
    }
    return form.submitForm();
  }

  /** Forwards a camera scan to `handleScan`, and hides the field's error. */
  function handleLabel(scan) {
    form.setTouched({}, false);
    handleScan(scan);
  }

  return { form, submitCode, handleLabel };
}
