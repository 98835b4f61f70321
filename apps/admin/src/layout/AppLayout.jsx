import { AppBar, Layout, TitlePortal } from 'react-admin';
import { AppMenu } from './AppMenu';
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
  return (
    <Layout appBar={AppHeader} menu={AppMenu}>
      {children}
    </Layout>
  );
}
