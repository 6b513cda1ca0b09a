import { html, type Markup } from './markup';

/** Dark on white, for paper. The sizes fit 30 days and full side tables on one A4 or Letter page. */
export function renderStyles(): Markup {
  return html`<style>
    @page {
      margin: 10mm;
    }
    * {
      box-sizing: border-box;
      margin: 0;
    }
    body {
      color: #161e47;
      font:
        10px/13px -apple-system,
        Roboto,
        'Segoe UI',
        Arial,
        sans-serif;
      font-variant-numeric: tabular-nums;
    }
    header {
      display: flex;
      justify-content: space-between;
      align-items: flex-end;
      gap: 16px;
      padding-bottom: 6px;
      border-bottom: 2px solid;
    }
    h1 {
      font-size: 20px;
      line-height: 24px;
      overflow-wrap: anywhere;
    }
    h2 {
      font-size: 12px;
      margin: 10px 0 2px;
    }
    table {
      width: 100%;
      border-collapse: collapse;
    }
    th,
    td {
      padding: 1px 4px;
      border-bottom: 1px solid #dde0ec;
      font-weight: normal;
      text-align: right;
      white-space: nowrap;
    }
    th:first-child {
      padding-left: 0;
      text-align: left;
    }
    thead th {
      border-color: #161e47;
      font-weight: bold;
      vertical-align: bottom;
    }
    tfoot th,
    tfoot td {
      border-top: 2px solid;
      border-bottom: 0;
      font-weight: bold;
      padding-top: 3px;
    }
    small,
    .note {
      color: #4d5578;
      font-size: 9px;
      font-weight: normal;
    }
    small {
      display: block;
    }
    svg {
      display: block;
      width: 100%;
      overflow: visible;
      height: 9px;
    }
    .days tr > :last-child {
      width: 26%;
      padding-left: 14px;
    }
    .period {
      flex: none;
      text-align: right;
    }
    .note {
      margin: 4px 0;
    }
    .hours {
      display: flex;
      justify-content: space-between;
    }
    .columns {
      display: grid;
      grid-template-columns: 3fr 2fr;
      gap: 20px;
    }
    .medicines th:first-child,
    .medicines td:last-child {
      white-space: normal;
      overflow-wrap: anywhere;
    }
    .track {
      fill: #eef0f8;
    }
    .sleep {
      fill: #a5b1f5;
    }
    .feed {
      fill: #7a5410;
    }
  </style>`;
}
