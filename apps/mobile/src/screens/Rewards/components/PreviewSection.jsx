import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { QueryFallback } from '../../../components/ui/QueryFallback/QueryFallback';
import { Section } from '../../../components/ui/Section/Section';

/** Shows the start of a list through `children(items)`, and links to all of it at `routeName`. */
export function PreviewSection({ title, query, routeName, emptyMessage, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!query.data?.items.length) {
    return (
      <Section title={title}>
        <Card>
          {query.data ? (
            <AppText color="muted">{emptyMessage}</AppText>
          ) : (
            <QueryFallback query={query} />
          )}
        </Card>
      </Section>
    );
  }
  return (
    <Section
      title={title}
      action={{ label: t('common.showAll'), onPress: () => navigation.navigate(routeName) }}
    >
      {children(query.data.items)}
    </Section>
  );
}
