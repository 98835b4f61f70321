import { useState } from 'react';
import { TextInput } from 'react-admin';

// A whole number has no decimals, so a dot or comma before three digits groups thousands.
const INTEGER_PATTERN = /^[+-]?(\d+|[1-9]\d{0,2}([.,'’\s])\d{3}(\2\d{3})*)$/;

/** Returns the number that `text` means, null for a blank text, and otherwise `text`. */
function parseInteger(text) {
  const cleanText = text
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Dash}/u, '-')
    .trim();
  if (!cleanText) {
    return null;
  }
  return INTEGER_PATTERN.test(cleanText) ? Number(cleanText.replace(/[^\d-]/g, '')) : text;
}

function validateInteger(value) {
  return typeof value === 'string' && value !== '' ? 'Must be a whole number' : undefined;
}

/** Replaces `NumberInput`, which reads `2.000` as 2 and changes its value on a mouse wheel event. */
export function IntegerInput({ validate = [], ...inputProps }) {
  const [typedText, setTypedText] = useState('');

  return (
    <TextInput
      parse={parseInteger}
      format={(value) => (parseInteger(typedText) === value ? typedText : String(value ?? ''))}
      validate={[validateInteger, validate].flat()}
      onChange={({ target }) => setTypedText(target.value)}
      onBlur={() => setTypedText('')}
      autoComplete="off"
      {...inputProps}
    />
  );
}
