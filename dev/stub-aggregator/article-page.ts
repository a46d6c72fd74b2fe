import escapeHtml from 'escape-html';

import type { StubRecord } from './article-list-file';

/** The stub aggregator serves a page for each record whose URL has a path with this prefix. */
export const ARTICLE_PATH_PREFIX = '/sample-articles/';

const STYLE_SHEET = `
  :root { color-scheme: light dark; font: 18px/1.6 Georgia, serif; }
  body { max-width: 36rem; margin: 0 auto; padding: 1.5rem 1.25rem 4rem; }
  header { padding-bottom: 0.75rem; border-bottom: 3px double; font-size: 1.5rem; font-weight: 700; text-align: center; }
  h1 { margin: 2rem 0 1.5rem; font-size: 1.75rem; line-height: 1.2; overflow-wrap: anywhere; }
  aside { padding: 0.25rem 1rem; border-left: 4px solid #ffce32; background: #ffce3222; font: 0.9rem/1.5 system-ui, sans-serif; }
`;

export function renderArticlePage(record: StubRecord): string {
  const title = escapeHtml(String(record.title));
  const outletName = escapeHtml(String(record.outletName));
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>${STYLE_SHEET}</style>
</head>
<body>
  <header>${outletName}</header>
  <main>
    <h1>${title}</h1>
    <aside>
      <p><strong>This is a sample story.</strong> The outlet, the people, the companies and the events are fictional.</p>
      <p>With live news, this link opens the full article on the publisher’s site.</p>
    </aside>
  </main>
</body>
</html>
`;
}
