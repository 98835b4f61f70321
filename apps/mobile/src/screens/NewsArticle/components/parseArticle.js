import { parseDocument } from 'htmlparser2';

const BLOCK_TAGS = 'p h2 h3 ul ol li blockquote hr img table thead tbody tr th td'.split(' ');

/** Flattens inline nodes to `{text, tags, url}`, where `tags` are the enclosing elements. */
function listSpans(node, tags = [], url) {
  if (node.name === 'br') {
    return [{ text: '\n', tags, url }];
  }
  if (node.type === 'text') {
    return [{ text: node.data.replace(/[ \t\r\n]+/g, ' '), tags, url }];
  }
  return node.children.flatMap((child) =>
    listSpans(child, [...tags, node.name], node.attribs.href ?? url),
  );
}

/** As in a browser, a space has no width at the start of a line or after another space. */
function collapseSpaces(spans) {
  const collapsedSpans = [];
  for (const span of spans) {
    const isAfterSpace = /[ \n]$/.test(collapsedSpans.at(-1)?.text ?? ' ');
    const text = isAfterSpace ? span.text.replace(/^ /, '') : span.text;
    if (text) {
      collapsedSpans.push({ ...span, text });
    }
  }
  return collapsedSpans;
}

function createTextBlocks(inlineNodes) {
  const spans = collapseSpaces(inlineNodes.flatMap((node) => listSpans(node)));
  return spans.length > 0 ? [{ spans }] : [];
}

function listBlocks(nodes) {
  const blocks = [];
  let inlineNodes = [];
  for (const node of nodes) {
    if (BLOCK_TAGS.includes(node.name)) {
      const element = {
        tag: node.name,
        attributes: node.attribs,
        blocks: listBlocks(node.children),
      };
      blocks.push(...createTextBlocks(inlineNodes), element);
      inlineNodes = [];
    } else {
      inlineNodes.push(node);
    }
  }
  return [...blocks, ...createTextBlocks(inlineNodes)];
}

/**
 * Parses the server's sanitized HTML to blocks: `{spans}` or `{tag, attributes, blocks}`.
 * @native-html/render would add about 570 modules to the bundle.
 */
export function parseArticle(html) {
  return listBlocks(parseDocument(html).children);
}
