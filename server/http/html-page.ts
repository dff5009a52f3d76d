const STYLES = `
  * { box-sizing: border-box; margin: 0; }
  body {
    display: grid; place-items: center; min-height: 100dvh; padding: 20px;
    background: #000; color: #f5f6f7; font: 17px/1.4 system-ui, sans-serif;
  }
  main { display: grid; gap: 12px; width: 100%; max-width: 420px; }
  h1 { font-size: 30px; line-height: 1.15; }
  p { color: #9aa0ab; }
  .button {
    display: grid; place-items: center; min-height: 56px; padding: 0 12px; border: 0;
    border-radius: 16px; background: #1e2025; color: inherit; font: inherit; font-weight: 600;
    text-decoration: none; cursor: pointer;
  }
  .button.primary { margin-top: 12px; background: #f5f6f7; color: #000; }
  .button:active { opacity: 0.7; }
`;

/** Wraps `bodyHtml` in a page in the app's colours. Neither argument is escaped. */
export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>${title}</title>
    <style>${STYLES}</style>
  </head>
  <body><main>${bodyHtml}</main></body>
</html>`;
}
