import { randomBytes } from 'node:crypto';
import { MANUFACTURER_NAME } from '../../testLogins.js';
import { CATEGORIES } from '../categories.js';
import { getDotProduct, normalizeVector, subtractVectors } from '../geometry/vectors.js';
import { getVisibleSolids } from '../models/components.js';

const GUID_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz_$';

/** An IFC GUID has 128 bits in 22 characters, so its first character holds only two bits. */
function generateGuid() {
  const bytes = randomBytes(22);
  return `'${Array.from(bytes, (byte, index) => GUID_ALPHABET[byte % (index ? 64 : 4)]).join('')}'`;
}

/** ISO 10303-21 strings are ASCII, with other characters as escaped UTF-16. */
function formatString(text) {
  const escapedText = text.replace(/['\\]/g, '$&$&').replace(/[^ -~]/g, (character) => {
    const codeUnit = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
    return `\\X2\\${codeUnit}\\X0\\`;
  });
  return `'${escapedText}'`;
}

function formatReals(...values) {
  return values.map((value) => value.toFixed(4)).join(',');
}

/** In IFC, Z points up and Y into the wall. */
function formatVector([x, y, z]) {
  return `(${formatReals(x, -z, y)})`;
}

function addProfile(addEntity, [width, height], cornerRadius) {
  if (width === height && 2 * cornerRadius >= width) {
    return addEntity(`IFCCIRCLEPROFILEDEF(.AREA.,$,$,${formatReals(width / 2)})`);
  }
  // Viewers fail on edges of zero length, which a radius of half a side would leave.
  const radius = Math.min(cornerRadius, 0.49 * width, 0.49 * height);
  return addEntity(
    `IFCROUNDEDRECTANGLEPROFILEDEF(.AREA.,$,$,${formatReals(width, height, radius)})`,
  );
}

function addBlock(addEntity, { start, end, size, endSize, cornerRadius, axes }) {
  const location = addEntity(`IFCCARTESIANPOINT(${formatVector(start)})`);
  const directions = [axes[2], axes[0]].map((axis) =>
    addEntity(`IFCDIRECTION(${formatVector(axis)})`),
  );
  const extrusion = axes.map((axis) => getDotProduct(axis, subtractVectors(end, start)));
  const attributes = [
    addProfile(addEntity, size, cornerRadius),
    addEntity(`IFCAXIS2PLACEMENT3D(${location},${directions})`),
    addEntity(`IFCDIRECTION((${formatReals(...normalizeVector(extrusion))}))`),
    formatReals(Math.hypot(...extrusion)),
  ];
  if (size.every((length, index) => length === endSize[index])) {
    return addEntity(`IFCEXTRUDEDAREASOLID(${attributes})`);
  }
  const endProfile = addProfile(addEntity, endSize, cornerRadius);
  return addEntity(`IFCEXTRUDEDAREASOLIDTAPERED(${attributes},${endProfile})`);
}

function addTube(addEntity, { path, diameter }) {
  const points = path.map((point) => addEntity(`IFCCARTESIANPOINT(${formatVector(point)})`));
  const directrix = addEntity(`IFCPOLYLINE((${points}))`);
  return addEntity(`IFCSWEPTDISKSOLID(${directrix},${formatReals(diameter / 2)},$,$,$)`);
}

function addPropertySet(addEntity, element, name, properties) {
  const values = Object.entries(properties).map(([label, value]) =>
    addEntity(
      `IFCPROPERTYSINGLEVALUE(${formatString(label)},$,IFCLABEL(${formatString(value)}),$)`,
    ),
  );
  const propertySet = addEntity(`IFCPROPERTYSET(${generateGuid()},$,'${name}',$,(${values}))`);
  addEntity(`IFCRELDEFINESBYPROPERTIES(${generateGuid()},$,$,$,(${element}),${propertySet})`);
}

function addProject(addEntity, name) {
  const origin = addEntity(
    `IFCAXIS2PLACEMENT3D(${addEntity('IFCCARTESIANPOINT((0.,0.,0.))')},$,$)`,
  );
  const context = addEntity(`IFCGEOMETRICREPRESENTATIONCONTEXT($,'Model',3,1.E-5,${origin},$)`);
  const lengthUnit = addEntity('IFCSIUNIT(*,.LENGTHUNIT.,.MILLI.,.METRE.)');
  const angleUnit = addEntity('IFCSIUNIT(*,.PLANEANGLEUNIT.,$,.RADIAN.)');
  const units = addEntity(`IFCUNITASSIGNMENT((${lengthUnit},${angleUnit}))`);
  const project = addEntity(
    `IFCPROJECT(${generateGuid()},$,${name},$,$,$,$,(${context}),${units})`,
  );
  const building = addEntity(
    `IFCBUILDING(${generateGuid()},$,'Building',$,$,$,$,$,.ELEMENT.,$,$,$)`,
  );
  addEntity(`IFCRELAGGREGATES(${generateGuid()},$,$,$,${project},(${building}))`);
  return { origin, context, building };
}

function addProduct(addEntity, { materialNumber, name, category, specs, design }) {
  const { origin, context, building } = addProject(addEntity, formatString(name));
  const items = getVisibleSolids(design.model).map((solid) =>
    (solid.path ? addTube : addBlock)(addEntity, solid),
  );
  const body = addEntity(
    `IFCSHAPEREPRESENTATION(${context},'Body','AdvancedSweptSolid',(${items}))`,
  );
  const [entityName, predefinedType] = design.ifcType ?? CATEGORIES[category].ifcType;
  const attributes = [
    `${generateGuid()},$,${formatString(name)},$,${formatString(category)}`,
    addEntity(`IFCLOCALPLACEMENT($,${origin})`),
    addEntity(`IFCPRODUCTDEFINITIONSHAPE($,$,(${body}))`),
    formatString(materialNumber),
  ];
  const element = addEntity(`${entityName}(${attributes},.${predefinedType}.)`);
  addEntity(`IFCRELCONTAINEDINSPATIALSTRUCTURE(${generateGuid()},$,$,$,(${element}),${building})`);
  addPropertySet(addEntity, element, 'Aquellia_TechnicalData', specs);
  addPropertySet(addEntity, element, 'Pset_ManufacturerTypeInformation', {
    Manufacturer: MANUFACTURER_NAME,
    ModelLabel: name,
    ModelReference: materialNumber,
  });
}

/** Returns the text of an IFC4 file with the geometry and properties of `product`. */
export function createIfcModel(product) {
  const lines = [];
  function addEntity(definition) {
    const reference = `#${lines.length + 1}`;
    lines.push(`${reference}=${definition};`);
    return reference;
  }

  addProduct(addEntity, product);
  const author = formatString(MANUFACTURER_NAME);
  const timestamp = new Date().toISOString().slice(0, 19);
  return `ISO-10303-21;
HEADER;
FILE_DESCRIPTION(('ViewDefinition [DesignTransferView]'),'2;1');
FILE_NAME('${product.materialNumber}.ifc','${timestamp}',(${author}),(${author}),'Fitterly','Fitterly','');
FILE_SCHEMA(('IFC4'));
ENDSEC;
DATA;
${lines.join('\n')}
ENDSEC;
END-ISO-10303-21;
`;
}
