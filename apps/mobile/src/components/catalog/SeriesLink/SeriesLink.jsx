import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSeries } from '../../../hooks/useCatalog';
import { ListGroup } from '../../ui/ListGroup/ListGroup';
import { ListRow } from '../../ui/ListRow/ListRow';

/** Opens the series of `category`, or all series without one. Renders nothing if there are none. */
export function SeriesLink({ category, subtitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useSeries({ category, query: '' });

  if (!data?.items.length) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="images-outline"
        title={t('browse.bySeries')}
        subtitle={subtitle}
        onPress={() => navigation.push('SeriesList', { category })}
      />
    </ListGroup>
  );
}
