import { useEffect } from 'react';
import { AppBar, Layout, TitlePortal, useLocation } from 'react-admin';
import { abandonAttempts } from '../api/attempts';
import { AppMenu } from './AppMenu';
import { SessionExpiryDialog } from './SessionExpiryDialog';
import { Wordmark } from './Wordmark';

function AppHeader() {
  return (
    <AppBar color="inherit" alwaysOn>
      <Wordmark sx={{ width: 222, display: { xs: 'none', sm: 'flex' } }} />
      <TitlePortal component="h1" />
    </AppBar>
  );
}

export function AppLayout({ children }) {
  const { pathname } = useLocation();
  useEffect(() => abandonAttempts, [pathname]);

  return (
    <Layout appBar={AppHeader} menu={AppMenu}>
      {children}
      <SessionExpiryDialog />
    </Layout>
  );
}
