import sanitizeHtml from 'sanitize-html';

const LINK_SCHEMES = ['https', 'http', 'mailto', 'tel'];
// Matches an address that was typed without its scheme, such as `www.example.com/care`.
const HOST_NAME_PATTERN = /^[\w-]+(\.[\w-]+)+([/?#]|$)/;
const UPLOADED_PICTURE_PATTERN = /^\/files\/[\w-]+\.\w+$/;
const CELL_ATTRIBUTES = ['colspan', 'rowspan'];

/** Returns a tag that is not allowed, and so leaves only the text, if the app cannot open `href`. */
function transformLink(tagName, { href = '' }) {
  const url = URL.parse(HOST_NAME_PATTERN.test(href) ? `https://${href}` : href);
  return LINK_SCHEMES.includes(url?.protocol.slice(0, -1))
    ? { tagName, attribs: { href: url.href } }
    : { tagName: 'span', attribs: {} };
}

// The back office's editor offers exactly these elements, and the app has a style for each.
const SANITIZER_OPTIONS = {
  allowedTags:
    'p h2 h3 strong em u s a ul ol li blockquote hr br img table thead tbody tr th td'.split(' '),
  allowedAttributes: {
    a: ['href'],
    ol: ['start'],
    img: ['src', 'alt'],
    th: CELL_ATTRIBUTES,
    td: CELL_ATTRIBUTES,
  },
  allowedSchemes: LINK_SCHEMES,
  transformTags: {
    a: transformLink,
    b: 'strong',
    i: 'em',
    tfoot: 'tbody',
    h1: 'h2',
    h4: 'h3',
    h5: 'h3',
    h6: 'h3',
  },
};

export function sanitizeNewsBody(html) {
  return sanitizeHtml(html, SANITIZER_OPTIONS);
}

export function hasText(html) {
  return sanitizeHtml(html, { allowedTags: [] }).trim() !== '';
}

/** An external `src` would disclose readers' IP addresses to its host, and can become invalid. */
export function hasOnlyUploadedPictures(html) {
  const pictureUrls = [];
  sanitizeHtml(html, {
    onOpenTag: (tagName, { src }) => tagName === 'img' && pictureUrls.push(src),
  });
  return pictureUrls.every((url) => UPLOADED_PICTURE_PATTERN.test(url));
}
