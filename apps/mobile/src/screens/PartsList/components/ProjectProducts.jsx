import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ProductRow } from '../../../components/catalog/ProductRow/ProductRow';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { Section } from '../../../components/ui/Section/Section';
import { createProductParams } from '../../../utils/projects';

/** Opens each unit with its serial, so that the parts of its production date show. */
export function ProjectProducts({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = project.records.filter((record) => record.product);

  return (
    records.length > 0 && (
      <Section title={t('partsList.findParts')}>
        <ListGroup>
          {records.map((record) => (
            <ProductRow
              key={record.id}
              product={record.product}
              subtitle={record.serial ?? undefined}
              onPress={() => navigation.navigate('ProductDetail', createProductParams(record))}
            />
          ))}
        </ListGroup>
      </Section>
    )
  );
}
