import { Dependencies, Injectable } from '@nestjs/common';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { parseDate } from '../../infrastructure/spreadsheets/dates.js';
import { parseIdentifier, parseSerial, requireCells } from '../products/cell-parsers.js';
import {
  rejectLeadingZeroVariants,
  rejectUnknownMaterialNumbers,
} from '../products/staged-identifiers.js';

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

/** An `Importer`, as the imports feature defines it. */
@Injectable()
@Dependencies(DomainEvents)
export class SerialImporter {
  requiredFields = ['serial', 'materialNumber'];
  optionalFields = ['productionDate'];
  fileFields = [];
  stagingColumns = {
    serial: 'text COLLATE "C"',
    materialNumber: 'text',
    materialKey: 'text COLLATE "C"',
    productionDate: 'date',
  };

  constructor(domainEvents) {
    this.domainEvents = domainEvents;
  }

  parseRecord(record, identifierLength) {
    requireCells(record, this.requiredFields);
    const serial = parseSerial(record, 'serial');
    const materialNumber = parseIdentifier(record, 'materialNumber', identifierLength);
    return {
      serial,
      materialNumber: materialNumber.text,
      materialKey: materialNumber.key,
      productionDate: parseDate(record, 'productionDate'),
    };
  }

  async mergeRows(staging) {
    await rejectUnknownMaterialNumbers(staging);
    await staging.rejectDuplicates('serial', 'serial');
    await rejectLeadingZeroVariants(staging, 'serial', {
      tableName: 'serials',
      keyColumn: 'serial',
      numberColumn: 'serial',
    });

    const updatedCount = await staging.executeStatement(UPDATE_CHANGED_SERIALS);
    const createdCount = await staging.executeStatement(INSERT_NEW_SERIALS);
    if (updatedCount > 0) {
      await this.domainEvents.publishEvent(staging.transaction, DomainEvent.SERIALS_UPDATED);
    }
    return { recordCount: staging.rowCount, createdCount, updatedCount };
  }
}
