import escapeHtml from 'escape-html';
import { palettes } from '../../theme/palettes';

const { primary, muted, border, accent } = palettes.light;

const STYLE = `
  @page { margin: 40px; }
  body { margin: 16px; color: ${primary}; font: 12px/1.5 -apple-system, system-ui, sans-serif; }
  h1 { margin: 0; padding-bottom: 12px; border-bottom: 4px solid ${accent}; font-size: 24px; }
  h2 { margin: 24px 0 0; font-size: 16px; break-after: avoid; }
  dl { display: grid; grid-template-columns: max-content auto; gap: 6px 24px; margin: 20px 0; font-size: 14px; }
  dt, th { color: ${muted}; font-weight: 400; }
  dd { margin: 0; font-weight: 700; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 8px 12px 8px 0; border-bottom: 1px solid ${border}; text-align: left; vertical-align: top; }
  th:last-child, td:last-child { padding-right: 0; }
  .identifier { width: 1%; white-space: nowrap; }
  .amount { width: 72px; text-align: right; white-space: nowrap; }
  td.amount { font-weight: 700; }
`;

/**
 * @typedef {object} Table
 * @property {string} [title]
 * @property {{ label: string, format: 'text' | 'identifier' | 'amount' }[]} columns
 * @property {(string | null | undefined)[][]} rows
 */

/** @param {Table} table */
function renderTable({ title, columns, rows }) {
  const renderCell = (tag, text, index) =>
    `<${tag} class="${columns[index].format}">${escapeHtml(text ?? '')}</${tag}>`;
  const renderRow = (tag, texts) => `<tr>${texts.map((text, index) => renderCell(tag, text, index)).join('')}</tr>`;
  const labels = columns.map((column) => column.label);
  return `${title ? `<h2>${escapeHtml(title)}</h2>` : ''}
    <table>
      <thead>${renderRow('th', labels)}</thead>
      <tbody>${rows.map((row) => renderRow('td', row)).join('')}</tbody>
    </table>`;
}

/**
 * A printable page with labelled values, and then tables. Every text is escaped.
 *
 * @param {{ locale: string, title: string, fields: { label: string, value: string }[], tables: Table[] }} document
 */
export function renderDocumentHtml({ locale, title, fields, tables }) {
  const renderField = ({ label, value }) => `<dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd>`;
  return `<!doctype html>
<html lang="${locale === 'zh' ? 'zh-Hant-TW' : 'en'}">
  <head><meta charset="utf-8"><style>${STYLE}</style></head>
  <body>
    <h1>${escapeHtml(title)}</h1>
    <dl>${fields.map(renderField).join('')}</dl>
    ${tables.map(renderTable).join('')}
  </body>
</html>`;
}
