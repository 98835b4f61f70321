import createCache from '@emotion/cache';
import { CacheProvider } from '@emotion/react';
import { fireEvent, render, screen, waitFor } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { Admin, memoryStore, Resource, TestMemoryRouter } from 'react-admin';
import { expect } from 'vitest';
import { dataProvider } from '../src/api/dataProvider';
import { httpClient } from '../src/api/httpClient';
import { createQueryClient } from '../src/api/queryClient';
import { i18nProvider } from '../src/i18nProvider';
import { LatestNotification } from '../src/layout/LatestNotification';

const DEFAULT_RESPONSES = {
  'GET /administrators/me': { id: 'current', name: 'Ada Admin', role: 'administrator' },
};

// jsdom takes seconds to match MUI's :has() selectors, so the styles stay outside the document.
const styleCache = createCache({ key: 'css', container: document.createElement('div') });

/** As a value of `responses`, makes that route answer with an error. */
export class ErrorResponse {
  constructor(status, data) {
    Object.assign(this, { status, data });
  }
}

function stubServer(responses, writes, queriesByPath) {
  httpClient.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    if (config.method === 'get') {
      queriesByPath.set(config.url, config.params);
    } else {
      const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      writes.push({ route, body });
    }
    const savedRecord = responses[`GET ${config.url}`] ?? { id: 'created' };
    const fallback = config.method === 'get' ? { items: [], totalCount: 0 } : savedRecord;
    const response = responses[route] ?? DEFAULT_RESPONSES[route] ?? fallback;
    if (response instanceof ErrorResponse) {
      throw Object.assign(new Error(`${route} failed`), { config, response });
    }
    return { config, data: response };
  };
}

/**
 * Renders the page at `path` of a feature's `resources`. `responses` maps a route, such as
 * `GET /rewards/1`, to its body, and is read on each request. `writes` lists `{route, body}`.
 */
export function renderPage(resources, path, responses = {}) {
  const writes = [];
  const queriesByPath = new Map();
  const queryClient = createQueryClient();
  stubServer(responses, writes, queriesByPath);
  render(
    <TestMemoryRouter initialEntries={[path]}>
      <Admin
        dataProvider={dataProvider}
        i18nProvider={i18nProvider}
        queryClient={queryClient}
        store={memoryStore()}
        layout={({ children }) => children}
        notification={LatestNotification}
        disableTelemetry
      >
        {resources.map((resource) => (
          <Resource key={resource.name} {...resource} />
        ))}
      </Admin>
    </TestMemoryRouter>,
    { wrapper: ({ children }) => <CacheProvider value={styleCache}>{children}</CacheProvider> },
  );

  return {
    writes,
    /** Returns the query parameters of the latest GET request for `apiPath`. */
    getLatestQuery: (apiPath) => queriesByPath.get(apiPath),
    refetchQueries: () => queryClient.invalidateQueries(),
    /** Presses the button, and resolves to the write that it sends. */
    async submitForm(buttonLabel = 'Save') {
      const writeCount = writes.length;
      await clickText(buttonLabel);
      await waitFor(() => expect(writes).toHaveLength(writeCount + 1));
      return writes.at(-1);
    },
  };
}

/** Matches the start of the label, which ends in an asterisk for a required field. */
export function findField(label) {
  return screen.findByLabelText(new RegExp(`^${label}`));
}

export async function fillField(label, text) {
  await userEvent.clear(await findField(label));
  await userEvent.paste(text);
}

/** `localTime` is `YYYY-MM-DDTHH:mm`. user-event cannot type into a `datetime-local` input. */
export async function fillTimeField(label, localTime) {
  fireEvent.change(await findField(label), { target: { value: localTime } });
}

/** Clicks the last element with `text`, so that a dialog's match wins. */
export async function clickText(text) {
  await userEvent.click((await screen.findAllByText(text)).at(-1));
}
