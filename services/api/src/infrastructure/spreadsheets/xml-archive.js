import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';

/** @typedef {{name: string, attributes: object, children: XmlElement[], text: string}} XmlElement */

function removeNamespacePrefix(name) {
  return name.slice(name.indexOf(':') + 1);
}

/** Returns a parser that passes each complete element named in `elementNames` to `onElement`. */
function createElementParser(elementNames, onElement) {
  const parser = new SaxesParser({ position: false });
  const openElements = [];

  function appendText(text) {
    if (openElements.length > 0) {
      openElements.at(-1).text += text;
    }
  }

  parser.on('opentag', (tag) => {
    const name = removeNamespacePrefix(tag.name);
    if (openElements.length > 0 || elementNames.includes(name)) {
      const element = { name, attributes: tag.attributes, children: [], text: '' };
      openElements.at(-1)?.children.push(element);
      openElements.push(element);
    }
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => {
    const element = openElements.pop();
    if (element && openElements.length === 0) {
      onElement(element);
    }
  });
  return parser;
}

/** A ZIP archive of XML files, which are parsed while they are decompressed. */
class XmlArchive {
  constructor(zipFile, entriesByPath) {
    this.zipFile = zipFile;
    this.entriesByPath = entriesByPath;
  }

  getUncompressedSize(entryPath) {
    return this.entriesByPath.get(entryPath)?.uncompressedSize ?? 0;
  }

  /**
   * Yields nothing if the archive has no `entryPath`.
   * @returns {AsyncIterable<XmlElement>}
   */
  async *readElements(entryPath, elementNames) {
    const entry = this.entriesByPath.get(entryPath);
    if (!entry) {
      return;
    }
    const elements = [];
    const parser = createElementParser(elementNames, (element) => elements.push(element));
    const decoder = new TextDecoder('utf-8', { fatal: true });
    for await (const chunk of await this.zipFile.openReadStreamPromise(entry)) {
      parser.write(decoder.decode(chunk, { stream: true }));
      yield* elements.splice(0);
    }
    parser.close();
  }

  async listElements(entryPath, elementName, mapElement = (element) => element) {
    const results = [];
    for await (const element of this.readElements(entryPath, [elementName])) {
      results.push(mapElement(element));
    }
    return results;
  }
}

export async function openXmlArchive(buffer) {
  const zipFile = await yauzl.fromBufferPromise(buffer);
  const entriesByPath = new Map();
  for await (const entry of zipFile.eachEntry()) {
    entriesByPath.set(`/${entry.fileName}`, entry);
  }
  return new XmlArchive(zipFile, entriesByPath);
}
