import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen/Screen';
import { ProductShortcuts } from './components/ProductShortcuts';

export function ProductsScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('tabs.products')}>
      <ProductShortcuts />
    </Screen>
  );
}
