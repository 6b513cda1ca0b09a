/** HTML that is safe to embed. Only `html` creates it. */
export interface Markup {
  readonly source: string;
}

type Content = string | number | Markup | Content[];

function renderContent(content: Content): string {
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content === 'object') return content.source;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so users' text stays text. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return { source: String.raw({ raw: literals }, ...values.map(renderContent)) };
}

export function renderRow([heading, ...cells]: Content[]): Markup {
  return html`<tr>
    <th scope="row">${heading}</th>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

export function renderTableHead(headings: Content[]): Markup {
  return html`<thead>
    <tr>
      ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
    </tr>
  </thead>`;
}
