import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const API_URL = process.env.API_URL ?? 'http://127.0.0.1:3000';

// In production the API server serves the build, so the development server imitates its paths.
export default defineConfig({
  base: '/back-office/',
  plugins: [react()],
  server: { proxy: { '^/(admin|files|private-files|thumbnails)/': API_URL } },
  build: { chunkSizeWarningLimit: 3000, reportCompressedSize: false },
  test: {
    environment: 'jsdom',
    setupFiles: 'test/setupTests.js',
    // One worker loads react-admin and MUI once.
    isolate: false,
    maxWorkers: 1,
    // react-admin logs each failed request in development.
    silent: 'passed-only',
    testTimeout: 60_000,
  },
});
