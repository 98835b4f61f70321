import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { MIN_QUERY_LENGTH } from '../../../hooks/useSearchInput';
import { Notice } from '../../ui/Notice/Notice';
import { useStyles as useListStyles } from '../../ui/PagedList/PagedList.styles';

/** Renders `children` only for a `query` that is empty or long enough to search. */
export function QueryLengthGuard({ query, children }) {
  const { t } = useTranslation();
  const listStyles = useListStyles();

  if (query === '' || query.length >= MIN_QUERY_LENGTH) {
    return children;
  }
  return (
    <ScrollView contentContainerStyle={listStyles.content}>
      <Notice message={t('validation.minLength', { limit: MIN_QUERY_LENGTH })} />
    </ScrollView>
  );
}
