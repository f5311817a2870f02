import { Html, html } from './html';

const STYLE = new Html(`<style>
  :root { color-scheme: light dark; font: 15px/1.45 system-ui, sans-serif;
    --page: light-dark(#f5f5f7, #0b0b0d); --card: light-dark(#fff, #151518);
    --quiet: light-dark(#636368, #c7c7cc); --line: light-dark(#e5e5ea, #2c2c2e);
    --accent: light-dark(#0062c4, #4da3ff); --tint: light-dark(#e8f2fe, #10243a); }
  body { margin: 0 auto; max-width: 1000px; padding: 16px; background: var(--page); }
  section { margin: 16px 0; padding: 4px 16px 16px; border-radius: 16px; background: var(--card); }
  nav { display: flex; flex-wrap: wrap; gap: 8px 16px; }
  a { color: var(--accent); }
  .quiet, th, label { color: var(--quiet); }
  .scroll { overflow-x: auto; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 8px 12px 8px 0; border-top: 1px solid var(--line); text-align: left; }
  code { overflow-wrap: anywhere; user-select: all; }
  form { display: inline-flex; flex-wrap: wrap; align-items: center; gap: 8px; margin: 4px 8px 4px 0; }
  input, select, textarea, button { padding: 8px 12px; border: 1px solid var(--line); border-radius: 12px; font: inherit; }
  input { width: 10em; }
  button { border: 0; background: var(--tint); color: var(--accent); font-weight: 600; cursor: pointer; }
</style>`);

export const page = (title: string, body: Html): string =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`.markup;
