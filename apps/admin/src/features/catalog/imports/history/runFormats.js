export function formatCaller({ administratorName, keyName }) {
  return administratorName ?? `Key: ${keyName}`;
}
