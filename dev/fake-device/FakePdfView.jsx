/** A browser shows the PDF in its own viewer. Jest renders the element with its props. */
export function FakePdfView({ uri, label }) {
  return <iframe src={uri} title={label} aria-label={label} style={{ flex: 1, border: 0 }} />;
}
