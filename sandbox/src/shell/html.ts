/** Markup that is safe to send. Only `html` makes it, and `html` escapes everything else. */
export class Html {
  constructor(readonly markup: string) {}
}

type Content = Html | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (Array.isArray(content)) return content.map(render).join('');
  if (content === false || content === null || content === undefined) return '';
  return String(content).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

export const html = (parts: TemplateStringsArray, ...contents: Content[]): Html =>
  new Html(parts.map((part, at) => part + render(contents[at])).join(''));

/** A button that posts `fields`, and any `inputs` beside it, to a control. */
export const button = (
  label: string,
  path: string,
  fields: Record<string, string | number> = {},
  inputs?: Html,
): Html =>
  html`<form method="post" action="/control${path}">
    ${Object.entries(fields).map(
      ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
    )}
    ${inputs}<button>${label}</button>
  </form>`;

export const input = (label: string, name: string, value: string | number = ''): Html =>
  html`<label>${label} <input name="${name}" value="${value}" required /></label>`;

export const table = (headings: string[], rows: Content[][], whenEmpty: string): Html =>
  rows.length === 0
    ? html`<p class="quiet">${whenEmpty}</p>`
    : html`<div class="scroll" tabindex="0">
        <table>
          <tr>
            ${headings.map((heading) => html`<th>${heading}</th>`)}
          </tr>
          ${rows.map(
            (row) =>
              html`<tr>
                ${row.map((cell) => html`<td>${cell}</td>`)}
              </tr>`,
          )}
        </table>
      </div>`;
