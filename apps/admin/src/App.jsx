import { QueryClient } from '@tanstack/react-query';
import { Admin, memoryStore, Resource } from 'react-admin';
import { authProvider } from './api/authProvider';
import { dataProvider } from './api/dataProvider';
import { Dashboard } from './features/program/dashboard/Dashboard';
import { i18nProvider } from './i18nProvider';
import { AppLayout } from './layout/AppLayout';
import { SignInPage } from './layout/SignInPage';
import { RESOURCES } from './resources';
import { theme } from './theme';

const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, refetchOnWindowFocus: false } },
});

// Filters can hold a person's name, so they are not written to the browser's storage.
const store = memoryStore();

export function App() {
  return (
    <Admin
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      queryClient={queryClient}
      store={store}
      dashboard={Dashboard}
      layout={AppLayout}
      loginPage={SignInPage}
      theme={theme}
      darkTheme={null}
      requireAuth
      disableTelemetry
    >
      {RESOURCES.map((resource) => (
        <Resource key={resource.name} {...resource} />
      ))}
    </Admin>
  );
}
