import { Dependencies, Injectable } from '@nestjs/common';
import { DomainEvent, DomainEvents } from '../../../infrastructure/common/domain-events.js';
import { parseIdentifier, parseSerial } from '../../products/cell-parsers.js';
import { parseDate } from '../../../infrastructure/spreadsheets/dates.js';

const MERGED_VALUES = 'products.id, coalesce(staged.production_date, serials.production_date)';

const UPDATE_CHANGED_SERIALS = `
  UPDATE serials SET (product_id, production_date) = (${MERGED_VALUES})
  FROM staged JOIN products USING (material_key)
  WHERE serials.serial = staged.serial
    AND (serials.product_id, serials.production_date) IS DISTINCT FROM (${MERGED_VALUES})`;

const INSERT_NEW_SERIALS = `
  INSERT INTO serials (serial, product_id, production_date)
  SELECT serial, products.id, production_date FROM staged JOIN products USING (material_key)
  WHERE NOT EXISTS (SELECT FROM serials WHERE serial = staged.serial)
  ORDER BY serial`;

@Injectable()
@Dependencies(DomainEvents)
export class SerialImporter {
  columnNames = ['serial', 'materialNumber', 'productionDate'];
  stagingColumns =
    'serial text COLLATE "C", material_number text, material_key text COLLATE "C", production_date date';

  constructor(domainEvents) {
    this.domainEvents = domainEvents;
  }

  parseRecord(record) {
    const serial = parseSerial(record, 'serial');
    const materialNumber = parseIdentifier(record, 'materialNumber');
    return [serial, materialNumber.text, materialNumber.key, parseDate(record, 'productionDate')];
  }

  async mergeRows(staging) {
    await staging.rejectUnknownMaterialNumbers();
    await staging.rejectDuplicates('serial', 'serial');

    const updatedCount = await staging.executeStatement(UPDATE_CHANGED_SERIALS);
    const createdCount = await staging.executeStatement(INSERT_NEW_SERIALS);
    if (updatedCount > 0) {
      await this.domainEvents.publishEvent(staging.transaction, DomainEvent.SERIALS_UPDATED);
    }
    return { recordCount: staging.rowCount, createdCount, updatedCount };
  }
}
