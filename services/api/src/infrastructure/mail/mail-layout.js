import escapeHtml from 'escape-html';

function renderParagraph(paragraph) {
  return `<p style="margin:0 0 16px">${escapeHtml(paragraph).replaceAll('\n', '<br>')}</p>`;
}

/** Renders plain-text `paragraphs` as the text and HTML parts of a mail. */
export function renderMail({ language, subject, paragraphs }, manufacturerName) {
  const footer = `Fitterly · ${manufacturerName}`;
  const html = `<!doctype html>
<html lang="${escapeHtml(language)}">
<body style="margin:0;padding:24px;background:#F8FAFC;color:#0F172A;font:15px/1.5 system-ui,sans-serif">
<div style="max-width:520px;margin:auto;padding:24px;background:white;border:1px solid #E2E8F0;border-radius:18px">
<h1 style="margin:0 0 16px;font-size:20px;color:#2563EB">${escapeHtml(subject)}</h1>
${paragraphs.map(renderParagraph).join('\n')}
<p style="margin:24px 0 0;font-size:13px">${escapeHtml(footer)}</p>
</div>
</body>
</html>`;
  return { text: [...paragraphs, footer].join('\n\n'), html };
}
