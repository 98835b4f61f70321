import { Admin, memoryStore, Resource } from 'react-admin';
import { authProvider } from './api/authProvider';
import { dataProvider } from './api/dataProvider';
import { createQueryClient } from './api/queryClient';
import { Dashboard } from './features/program/dashboard/Dashboard';
import { i18nProvider } from './i18nProvider';
import { AppLayout } from './layout/AppLayout';
import { LatestNotification } from './layout/LatestNotification';
import { SignInPage } from './layout/SignInPage';
import { RESOURCES } from './resources';
import { theme } from './theme';

const queryClient = createQueryClient();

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
      notification={LatestNotification}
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
