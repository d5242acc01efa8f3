import escapeHtml from 'escape-html';

/** The parts of a message, in display order. Every value is plain text. */
export interface MailContent {
  heading: string;
  paragraphs: string[];
  code?: string;
  action: { label: string; url: string };
  footnote: string;
}

// Inline styles and table layout, because many mail clients ignore style sheets.
const FONT = "font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const STYLES = {
  body: 'margin:0;padding:32px 16px;background:#fafbfc',
  layout: 'max-width:480px;margin:0 auto',
  brand: `${FONT};padding:0 4px 16px;font-size:20px;font-weight:700;color:#5558f0`,
  card: `${FONT};padding:24px;word-break:break-word;background:#ffffff;border:1px solid #e2e8f0;border-radius:16px`,
  heading: 'margin:0 0 12px;font-size:24px;line-height:32px;color:#2d3748',
  paragraph: 'margin:0 0 20px;font-size:16px;line-height:24px;color:#2d3748',
  code: 'margin:0 0 20px;padding:16px 8px;background:#f1f2fe;border-radius:12px;text-align:center;font:700 28px Menlo,Consolas,monospace;letter-spacing:4px;color:#5558f0',
  button:
    'display:block;padding:14px 24px;background:#5558f0;border-radius:12px;text-align:center;font-size:16px;font-weight:600;text-decoration:none;color:#ffffff',
  footnote: `${FONT};padding:16px 4px 0;font-size:14px;line-height:20px;color:#5f6c81`,
};

export function renderText({ heading, paragraphs, code, action, footnote }: MailContent): string {
  const blocks = [heading, ...paragraphs, code, `${action.label}:\n${action.url}`, footnote];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

function renderParagraph(text: string, style: string): string {
  return `<p style="${style}">${escapeHtml(text)}</p>`;
}

export function renderHtml({ heading, paragraphs, code, action, footnote }: MailContent): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(heading)}</title>
  </head>
  <body style="${STYLES.body}">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="${STYLES.layout}">
      <tr><td style="${STYLES.brand}">Drawerful</td></tr>
      <tr>
        <td style="${STYLES.card}">
          <h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>
          ${paragraphs.map((text) => renderParagraph(text, STYLES.paragraph)).join('')}
          ${code ? renderParagraph(code, STYLES.code) : ''}
          <a href="${escapeHtml(action.url)}" style="${STYLES.button}">${escapeHtml(action.label)}</a>
        </td>
      </tr>
      <tr><td style="${STYLES.footnote}">${escapeHtml(footnote)}</td></tr>
    </table>
  </body>
</html>`;
}
