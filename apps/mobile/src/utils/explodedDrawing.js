/** Returns the drawing with only the markers whose position has a part, or null without any. */
export function getSelectableDrawing({ explodedDrawing, spareParts }) {
  const positions = new Set(spareParts.map((part) => part.position));
  const markers = explodedDrawing?.markers.filter(({ position }) => positions.has(position)) ?? [];
  return markers.length > 0 ? { ...explodedDrawing, markers } : null;
}

/**
 * Returns `{part, replacedParts, listedPart}` for each current part that `position` leads to.
 * `listedPart` is `part` if `spareParts` has it there, or else a part that it replaces.
 */
export function listCurrentParts(spareParts, position) {
  const entriesByPartNumber = new Map();
  for (const sparePart of spareParts.filter((candidate) => candidate.position === position)) {
    const part = sparePart.successor ?? sparePart;
    const entry = entriesByPartNumber.get(part.partNumber) ?? {
      part,
      replacedParts: [],
      listedPart: sparePart,
    };
    if (sparePart.successor) {
      entry.replacedParts.push(sparePart);
    } else {
      entry.listedPart = sparePart;
    }
    entriesByPartNumber.set(part.partNumber, entry);
  }
  return [...entriesByPartNumber.values()];
}
