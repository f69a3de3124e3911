.table {
  overflow-x: auto;
  padding: 0;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 14px;
  text-align: start;
}
th {
  color: var(--muted);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}
td {
  max-width: 420px;
  border-top: 1px solid var(--outline);
}
tbody tr:hover {
  background: color-mix(in srgb, var(--raised) 30%, transparent);
}

@media (width >= 1220px) {
  td:has(.written, .excerpt) {
    min-width: 140px;
  }
  /* A name gives way before the words beside it. */
  td:has(a > .written):not(:has(div > .written)) {
    max-width: 230px;
  }
  td .pill {
    white-space: nowrap;
  }
  td.actions {
    width: 0;
  }
  td.actions > .row {
    flex-direction: column;
    align-items: stretch;
    white-space: nowrap;
  }
}
@media (width >= 1500px) {
  td.actions > .row {
    flex-flow: row nowrap;
    align-items: center;
  }
}

/* Each row becomes a card, so that its actions stay in view. */
@media (width < 1220px) {
  table,
  tbody,
  tr {
    display: block;
  }
  tr {
    padding: 10px 0;
  }
  tr + tr {
    border-top: 1px solid var(--outline);
  }
  td {
    display: block;
    max-width: none;
    padding: 4px 16px;
    border: 0;
    overflow-wrap: anywhere;
  }
  td .code {
    white-space: normal;
  }
  td[data-heading] {
    display: grid;
    grid-template-columns: minmax(0, 1fr) minmax(0, 2.4fr);
    gap: 8px;
  }
  thead,
  td.actions:has(> :empty),
  td[data-heading]:has(> :empty) {
    display: none;
  }
  td[data-heading]::before {
    content: attr(data-heading);
    color: var(--muted);
    font-size: 13px;
  }
}

td:has(> .tick) {
  width: 0;
  padding-block: 0;
  padding-inline: 4px 0;
}
thead td {
  border: 0;
}
/* With no headings on show, the tick for every row stays. */
@media (width < 1220px) {
  thead:has(.tick) {
    display: block;
    border-bottom: 1px solid var(--outline);
  }
  thead th {
    display: none;
  }
}
