import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';
import { PayloadTooLargeError } from '../common/errors.js';

/** @typedef {{name: string, attributes: object, children: XmlElement[], text: string}} XmlElement */

const MAX_ENTRY_MEGABYTES = 500;
// These two bound the memory of one element, and admit a row of 16,384 formatted, empty cells.
const MAX_NODE_COUNT = 20_000;
const MAX_ELEMENT_LENGTH = 4_000_000;

export class ElementLimitError extends Error {}

function removeNamespacePrefix(name) {
  return name.slice(name.indexOf(':') + 1);
}

/** Builds the tree of each element that has `elementName` and a parent with `parentName`. */
class ElementCollector {
  parser = new SaxesParser({ position: false });
  ancestorNames = [];
  openElements = [];
  completeElements = [];
  nodeCount = 0;
  bufferedLength = 0;

  constructor(parentName, elementName) {
    this.parentName = parentName;
    this.elementName = elementName;
    this.parser.on('opentag', (tag) => this.openElement(tag));
    this.parser.on('text', (text) => this.appendText(text));
    this.parser.on('cdata', (text) => this.appendText(text));
    this.parser.on('closetag', () => this.closeElement());
  }

  /** Returns the elements that `text` completes. */
  parseChunk(text) {
    this.bufferedLength += text.length;
    this.parser.write(text);
    if (
      this.bufferedLength > MAX_ELEMENT_LENGTH ||
      this.nodeCount + this.ancestorNames.length > MAX_NODE_COUNT
    ) {
      throw new ElementLimitError(
        `an XML element exceeds the limit of ${MAX_ELEMENT_LENGTH} characters`,
      );
    }
    return this.completeElements.splice(0);
  }

  openElement(tag) {
    const name = removeNamespacePrefix(tag.name);
    const isSelected = name === this.elementName && this.ancestorNames.at(-1) === this.parentName;
    if (this.openElements.length === 0 && !isSelected) {
      this.ancestorNames.push(name);
      return;
    }
    const element = { name, attributes: tag.attributes, children: [], text: '' };
    this.openElements.at(-1)?.children.push(element);
    this.openElements.push(element);
    this.nodeCount += 1;
  }

  appendText(text) {
    if (this.openElements.length > 0) {
      this.openElements.at(-1).text += text;
    }
  }

  closeElement() {
    const element = this.openElements.pop();
    if (this.openElements.length > 0) {
      return;
    }
    if (element) {
      this.completeElements.push(element);
    } else {
      this.ancestorNames.pop();
    }
    this.nodeCount = 0;
    this.bufferedLength = 0;
  }
}

/** Part names are URIs, and compare without case. */
function normalizeEntryPath(entryPath) {
  return new URL(entryPath, 'file:///').pathname.toLowerCase();
}

/** A ZIP archive of XML files, which are parsed while they are decompressed. */
class XmlArchive {
  constructor(zipFile, entriesByPath) {
    this.zipFile = zipFile;
    this.entriesByPath = entriesByPath;
  }

  hasEntry(entryPath) {
    return this.entriesByPath.has(normalizeEntryPath(entryPath));
  }

  async *readText(entryPath, maxMegabytes = MAX_ENTRY_MEGABYTES) {
    const entry = this.entriesByPath.get(normalizeEntryPath(entryPath));
    if (!entry) {
      throw new Error(`its part ${entryPath} is missing`);
    }
    if (entry.uncompressedSize > maxMegabytes * 1024 * 1024) {
      throw new PayloadTooLargeError(
        `The workbook's part ${entryPath} exceeds the limit of ${maxMegabytes} MB. Save it as CSV`,
      );
    }
    const decoder = new TextDecoder('utf-8', { fatal: true });
    for await (const chunk of await this.zipFile.openReadStreamPromise(entry)) {
      yield decoder.decode(chunk, { stream: true });
    }
  }

  /** Much faster than parsing the entry. */
  async containsText(entryPath, searchText) {
    let previousEnd = '';
    for await (const text of this.readText(entryPath)) {
      if ((previousEnd + text).includes(searchText)) {
        return true;
      }
      previousEnd = text.slice(-searchText.length);
    }
    return false;
  }

  /**
   * `selector` is `parent/element`, and matches any namespace prefix.
   * @returns {AsyncIterable<XmlElement>}
   */
  async *readElements(entryPath, selector, maxMegabytes) {
    const collector = new ElementCollector(...selector.split('/'));
    for await (const text of this.readText(entryPath, maxMegabytes)) {
      yield* collector.parseChunk(text);
    }
    collector.parser.close();
  }

  async listElements(entryPath, selector, { mapElement, maxCount, maxMegabytes }) {
    const results = [];
    for await (const element of this.readElements(entryPath, selector, maxMegabytes)) {
      if (results.push(mapElement(element)) > maxCount) {
        throw new Error(`its part ${entryPath} exceeds the limit of ${maxCount} elements`);
      }
    }
    return results;
  }
}

export async function openXmlArchive(buffer) {
  const zipFile = await yauzl.fromBufferPromise(buffer);
  const entriesByPath = new Map();
  for await (const entry of zipFile.eachEntry()) {
    entriesByPath.set(normalizeEntryPath(entry.fileName), entry);
  }
  return new XmlArchive(zipFile, entriesByPath);
}
