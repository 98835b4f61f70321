import { DataTable, EditButton, ReferenceField, TextField } from 'react-admin';
import { DetailPage } from '../../../components/DetailPage';
import { FieldGrid } from '../../../components/FieldGrid';
import { Panel } from '../../../components/Panel';
import { RecordImageEditor } from '../../../components/RecordImage';
import { RelatedTable } from '../../../components/RelatedTable';
import { formatProductName } from '../products/productNames';
import { PRODUCT_SORT, ProductLink } from '../products/ProductReferences';
import { AddFitButton, FitActions } from './FitActions';
import { PeriodsField, PositionsField } from './PlacementFields';
import { AvailabilityField } from './SparePartReferences';

function FitsPanel({ partNumber }) {
  return (
    <Panel title="Fits these products" actions={<AddFitButton partNumber={partNumber} />}>
      <RelatedTable
        reference="spare-part-fits"
        target="partNumber"
        sort={PRODUCT_SORT}
        emptyMessage="This part fits no product yet."
      >
        <DataTable.Col source="materialNumber" />
        <DataTable.Col
          label="Product"
          render={(fit) => (
            <ProductLink materialNumber={fit.materialNumber} tabPath="spare-parts">
              {formatProductName(fit)}
            </ProductLink>
          )}
        />
        <DataTable.Col source="position" field={PositionsField} />
        <DataTable.Col label="Production dates" field={PeriodsField} />
        <DataTable.Col>
          <FitActions />
        </DataTable.Col>
      </RelatedTable>
    </Panel>
  );
}

export function SparePartDetail() {
  return (
    <DetailPage>
      {({ partNumber, name, successorPartNumber }) => (
        <>
          <Panel title={name} actions={<EditButton variant="outlined" />}>
            <RecordImageEditor key={partNumber} />
            <FieldGrid>
              <TextField source="partNumber" />
              <AvailabilityField label="Availability" hasSuccessorLink={false} />
              {successorPartNumber && (
                <ReferenceField
                  source="successorPartNumber"
                  label="Successor"
                  reference="spare-parts"
                  link="show"
                />
              )}
            </FieldGrid>
          </Panel>
          <FitsPanel key={partNumber} partNumber={partNumber} />
        </>
      )}
    </DetailPage>
  );
}
