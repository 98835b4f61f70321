import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { formatText, listFormEntries } from './requests.js';

const AJV_OPTIONS = { strict: false, logger: false, validateSchema: false };
const FILE_PLACEHOLDER = '<file>';
const jsonValidator = addFormats(new Ajv(AJV_OPTIONS));
const textValidator = addFormats(new Ajv({ ...AJV_OPTIONS, coerceTypes: 'array' }));
// A form represents an empty file input by an empty text.
textValidator.addFormat('binary', (text) => [FILE_PLACEHOLDER, ''].includes(text));

/** Returns `fields` as the server reads them from a query string or a form. */
function decodeForm(fields) {
  const valuesByName = new Map();
  for (const [name, value] of listFormEntries(fields)) {
    valuesByName.set(name, valuesByName.get(name) ?? []);
    valuesByName.get(name).push(value.content ? FILE_PLACEHOLDER : value);
  }
  return Object.fromEntries(
    Array.from(valuesByName, ([name, values]) => [name, values.length > 1 ? values : values[0]]),
  );
}

function isParameterValid({ schema, required }, value) {
  return value === undefined ? !required : textValidator.validate(schema, value);
}

/** Whether the schemas in `openapi.json` allow the part of `request` at `location`. */
export function isAllowedBySchema(operation, request, [part, name]) {
  const parameter = operation.parameters.find(
    (candidate) => candidate.in === part && candidate.name === name,
  );
  switch (part) {
    case 'path':
      return isParameterValid(parameter, formatText(request.path[name]));
    case 'query':
      return isParameterValid(parameter, decodeForm(request.query)[name]);
    case 'header':
      return isParameterValid(parameter, request.header[name]);
    case 'body':
      return operation.isMultipart
        ? textValidator.validate(operation.bodySchema, decodeForm(request.body))
        : jsonValidator.validate(operation.bodySchema, JSON.parse(JSON.stringify(request.body)));
    default:
      return false;
  }
}
