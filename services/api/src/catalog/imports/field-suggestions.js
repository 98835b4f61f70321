import { normalizeHeader } from '../../infrastructure/spreadsheets/table.js';
import { findNamedField } from './column-mapping.js';

// English and German headers, in lowercase and without separators. The first match counts.
const HEADER_PATTERNS = {
  materialNumber:
    /^((product|produkt)?sku|matnr|(material|mat|article|artikel|art|item|product|produkt)(number|nummer|no|nr|code|id))$/,
  partNumber: /^((spare)?part|(ersatz)?teile?)(sku|number|nummer|no|nr|code|id)$/,
  serial: /^(sn|s\/n|(serial|serien)(number|nummer|no|nr))$/,
  name: /^(product|produkt|article|artikel|(spare)?part)?(name|title|titel|description|bezeichnung|benennung|kurztext)$/,
  ean: /^(ean|gtin|upc|barcode)(\d*|code|number|nummer|nr)$/,
  category: /^((product)?categor(y|ies)|kategorien?|(waren|produkt)gruppe)(ids?|name)?$/,
  series: /^(series?|collection|kollektion|range|baureihe)(id|name)?$/,
  finish: /^(finish|colou?r|farbe|oberfl(ä|ae)che)(id|name|code)?$/,
  modelNumber: /^((base|parent)sku|modell?(number|nummer|no|nr)?)$/,
  position: /^pos(itions?)?(number|nummer|no|nr)?$/,
  successorPartNumber: /^(successor|replacedby|nachfolger)/,
  validFrom: /^(validsince|startdate|from|(g(ü|ue)ltig)?(ab|von))$/,
  validTo: /^(validuntil|enddate|to|until|(g(ü|ue)ltig)?bis)$/,
  productionDate:
    /^((manufactur\w*|mfg)?date|produced(on|at)?|(produktions|herstell\w*|fertigungs)?datum)$/,
  explodedDrawing: /explo|drawing|(?<!be|kenn|aus)zeichnung|^zex/,
  video: /video/,
  drawing: /drawing|(?<!be|kenn|aus)zeichnung|^(cad|dwg|dxf|stp|step)(\dd)?$/,
  bim: /^(bim|ifc|revit)/,
  image: /image|picture|photo|foto|bild/,
  pdf: /pdf|manual|datasheet|instruction|do[ck]ument|anleitung|datenblatt|carelabel|^(tpi|epd)$/,
};
const MAX_SUGGESTED_HEADER_LENGTH = 60;

function findSimilarField(fields, header) {
  if (header.length > MAX_SUGGESTED_HEADER_LENGTH) {
    return null;
  }
  const headerKey = normalizeHeader(header).replaceAll('.', '');
  return Object.keys(HEADER_PATTERNS).find(
    (field) => fields.includes(field) && HEADER_PATTERNS[field].test(headerKey),
  );
}

/** Returns one column per header: that of `savedColumns`, or else one with a suggested field. */
export function suggestColumns(importer, headers, savedColumns = []) {
  const savedColumnsByKey = new Map(
    savedColumns.map((column) => [normalizeHeader(column.header), column]),
  );
  const columns = headers.map((header) => ({
    ...savedColumnsByKey.get(normalizeHeader(header)),
    header,
  }));
  const unusedFields = new Set([...importer.requiredFields, ...importer.optionalFields]);
  columns.forEach(({ field }) => unusedFields.delete(field));

  function assignFields(findField) {
    for (const column of columns.filter(({ field }) => field === undefined)) {
      column.field = findField(column.header) ?? undefined;
      unusedFields.delete(column.field);
    }
  }

  assignFields((header) => {
    const field = findNamedField(importer, header);
    return savedColumns.some((column) => column.field === field) ? null : field;
  });
  assignFields((header) => findSimilarField([...unusedFields, ...importer.fileFields], header));
  return columns.map((column) => ({ ...column, field: column.field ?? null }));
}
