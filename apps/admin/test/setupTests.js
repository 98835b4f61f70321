import '@testing-library/jest-dom/vitest';
import { cleanup, configure } from '@testing-library/react';
import { afterEach } from 'vitest';
import { abandonAttempts } from '../src/api/attempts';

configure({ asyncUtilTimeout: 10_000 });
// jsdom does not implement scrolling.
window.scrollTo = () => {};

afterEach(() => {
  cleanup();
  abandonAttempts();
});
