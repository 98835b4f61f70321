// A model is `{ camera, components }`, with its components ordered from back to front. A component
// with a `name` is a spare part, and `offset` moves it to its location in the exploded view.
// A model's optional `outlet` is a point whose height and reach the drawing dimensions.

export function defineBody(...solids) {
  return { solids: solids.flat(), offset: [0, 0, 0] };
}

export function definePart(name, offset, ...solids) {
  return { name, offset, solids: solids.flat() };
}

/** A part that the assembled product does not show. */
export function defineHiddenPart(name, offset, ...solids) {
  return { ...definePart(name, offset, ...solids), isHidden: true };
}

export function getVisibleSolids({ components }) {
  return components.filter(({ isHidden }) => !isHidden).flatMap(({ solids }) => solids);
}

/** Numbers the spare parts from front to back, which is the order of disassembly. */
export function listParts({ components }) {
  return components
    .filter(({ name }) => name)
    .reverse()
    .map((component, index) => ({ ...component, position: String(index + 1) }));
}
