* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--body);
  font:
    14px/1.6 Inter,
    'IBM Plex Sans Arabic',
    system-ui,
    sans-serif;
}
h1,
h2,
h3,
p {
  margin: 0;
}
h1,
h2,
h3,
strong {
  color: var(--strong);
  font-weight: 600;
}
h1 {
  font-size: 27px;
}
h2 {
  font-size: 17px;
}
h3 {
  font-size: 15px;
}
a {
  color: var(--accent);
  text-decoration-color: var(--accentOutline);
  text-underline-offset: 4px;
}
a:hover {
  text-decoration-color: currentcolor;
}
button,
input,
select,
textarea {
  font: inherit;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}
small,
.muted {
  color: var(--muted);
  font-size: 13px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.spread {
  justify-content: space-between;
}
.figures > * {
  flex: 1 1 auto;
  min-width: 150px;
}
.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 12px;
}
.card {
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--card);
  color: inherit;
}

.sign-in {
  display: grid;
  min-height: 100vh;
  padding: 16px;
  gap: 16px;
  place-content: center;
  grid-template-columns: min(400px, 100%);
}
.desk {
  display: grid;
  grid-template-columns: 250px minmax(0, 1fr);
  min-height: 100vh;
}
.desk > main {
  padding: 22px;
}
.desk > nav {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100vh;
  overflow: auto;
  padding: 16px 12px;
  border-inline-end: 1px solid var(--outline);
  background: var(--card);
}
.desk > nav > a {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  color: var(--body);
  text-decoration: none;
}
.desk > nav > a > span:first-of-type {
  flex: 1;
}
.desk > nav > a:hover {
  background: var(--raised);
}
.desk > nav > hr {
  flex: none;
  margin: 4px 12px;
  border: 0;
  border-top: 1px solid var(--outline);
}
.desk > nav > footer {
  flex: none;
  margin-top: auto;
  padding-top: 8px;
}
.brand {
  padding: 4px 12px 12px;
  font-size: 17px;
}

.desk > nav > a[aria-current='page'],
.chip[aria-pressed='true'] {
  border-color: currentcolor;
  color: var(--accent);
  font-weight: 600;
}
.desk > nav > a[aria-current='page'],
.chip[aria-pressed='true'],
.pill,
.banner,
.button.caution {
  background: color-mix(in srgb, currentcolor 12%, transparent);
}
.code {
  white-space: nowrap;
}
.pill {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.banner {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 10px 14px;
  border-radius: 12px;
}

.button,
.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid transparent;
  border-radius: 12px;
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover,
.chip:hover {
  filter: brightness(1.08);
}
.button:disabled {
  cursor: default;
  opacity: 0.6;
}
.button.primary {
  background: var(--accentFill);
  color: var(--onAccent);
}
.button.secondary,
.chip {
  border-color: var(--outline);
  background: var(--card);
  color: var(--strong);
}
.button.caution {
  color: var(--red);
}
.chip {
  border-radius: 999px;
}

.field {
  display: grid;
  gap: 4px;
}
.field label {
  font-size: 13px;
  font-weight: 600;
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 46px;
  padding: 8px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--raised);
  color: var(--strong);
}
.field:has([type='search']) {
  max-width: 480px;
}
.field [aria-invalid='true'] {
  border-color: var(--red);
}
.field [role='alert'] {
  color: var(--red);
}
.check {
  min-height: 44px;
  accent-color: var(--accentFill);
}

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
  padding: 10px 16px;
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
  overflow-wrap: break-word;
}
tbody tr:hover {
  background: color-mix(in srgb, var(--raised) 30%, transparent);
}

@media (width >= 800px) {
  td.actions {
    width: 0;
  }
  td > .row,
  td > div > .row {
    flex-wrap: nowrap;
  }
}

dialog.card {
  width: min(520px, 100vw - 32px);
  padding: 22px;
  border-radius: 24px;
  color: var(--body);
}
dialog::backdrop {
  background: var(--scrim);
}
.empty {
  display: grid;
  gap: 8px;
  padding: 48px 16px;
  color: var(--muted);
  place-items: center;
}
.skeleton {
  height: 180px;
}

@media (prefers-reduced-motion: no-preference) {
  .skeleton {
    animation: pulse 0.7s alternate infinite;
  }
  .spin {
    animation: spin 1s linear infinite;
  }
}
@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@media (width < 800px) {
  .desk {
    display: block;
  }
  .desk > main {
    padding: 16px;
  }
  .desk > nav {
    position: static;
    flex-direction: row;
    align-items: center;
    height: auto;
    padding: 8px;
    white-space: nowrap;
  }
  .desk > nav > footer {
    flex-direction: row;
    margin: 0;
    padding: 0;
  }
  .brand,
  .desk > nav > hr,
  thead,
  td:has(> :empty) {
    display: none;
  }

  /* Each row becomes a card, so that its actions stay in view. */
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
    grid-template-columns: 80px minmax(0, 1fr);
    gap: 8px;
  }
  td[data-heading]::before {
    content: attr(data-heading);
    color: var(--muted);
    font-size: 13px;
  }
}
