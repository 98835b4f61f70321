/** A failed file operation. The user's text is the translation `errors.<code>`. */
export class FileError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'FileError';
    this.code = code;
  }
}
