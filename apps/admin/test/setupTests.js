import '@testing-library/jest-dom/vitest';
import { cleanup, configure } from '@testing-library/react';
import { afterEach } from 'vitest';
import { abandonAttempts } from '../src/api/attempts';

configure({ asyncUtilTimeout: 10_000 });
// jsdom does not implement scrolling.
window.scrollTo = () => {};
// jsdom lacks this method, which `uploadFile` calls only to check that a file is readable.
Blob.prototype.arrayBuffer ??= async () => new ArrayBuffer(0);

afterEach(() => {
  cleanup();
  abandonAttempts();
});
