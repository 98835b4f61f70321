/** Returns `drawings` with only the markers whose position has one of `parts`. */
export function filterMarkers(drawings, parts) {
  const positions = new Set(parts.map((part) => part.position));
  return drawings.map((drawing) => ({
    ...drawing,
    markers: drawing.markers.filter(({ position }) => positions.has(position)),
  }));
}

/**
 * Returns `{part, replacedParts, listedPart, periods}` for each current part at `position`.
 * `listedPart` is `part` if `parts` has it there, or else a part that it replaces.
 */
export function listCurrentParts(parts, position) {
  const getCurrentPart = (part) => part.successor ?? part;
  const positionParts = parts.filter((part) => part.position === position);
  const currentNumbers = new Set(positionParts.map((part) => getCurrentPart(part).partNumber));

  return [...currentNumbers].map((partNumber) => {
    const rows = positionParts.filter((part) => getCurrentPart(part).partNumber === partNumber);
    const isInEveryUnit = rows.some((row) => row.periods.length === 0);
    return {
      part: getCurrentPart(rows[0]),
      replacedParts: rows.filter((row) => row.successor),
      listedPart: rows.find((row) => !row.successor) ?? rows[0],
      periods: isInEveryUnit ? [] : rows.flatMap((row) => row.periods),
    };
  });
}
