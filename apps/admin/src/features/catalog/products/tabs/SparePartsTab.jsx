import { DataTable } from 'react-admin';
import { RelatedTable } from '../../../../components/RelatedTable';
import { AddFitButton, FitActions } from '../../spare-parts/FitActions';
import { PeriodsField, PositionsField } from '../../spare-parts/PlacementFields';
import { AvailabilityField, SparePartLink } from '../../spare-parts/SparePartReferences';

export function SparePartsTab({ product }) {
  return (
    <>
      <div>
        <AddFitButton materialNumber={product.materialNumber} />
      </div>
      <RelatedTable
        reference="spare-part-fits"
        target="materialNumber"
        sort={{ field: 'position', order: 'ASC' }}
        perPage={25}
        emptyMessage="No spare part fits this product yet."
      >
        <DataTable.Col source="position" field={PositionsField} />
        <DataTable.Col label="Production dates" field={PeriodsField} />
        <DataTable.Col source="partNumber" disableSort />
        <DataTable.Col
          label="Name"
          render={({ partNumber, partName }) => (
            <SparePartLink partNumber={partNumber}>{partName}</SparePartLink>
          )}
        />
        <DataTable.Col label="Availability">
          <AvailabilityField />
        </DataTable.Col>
        <DataTable.Col>
          <FitActions />
        </DataTable.Col>
      </RelatedTable>
    </>
  );
}
