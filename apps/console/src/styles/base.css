* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--body);
  overflow-wrap: break-word;
  font:
    14px/1.6 Inter,
    'IBM Plex Sans Arabic',
    system-ui,
    sans-serif;
}
h1,
h2,
p,
dl,
dd {
  margin: 0;
}
h1,
h2,
strong,
.strong {
  color: var(--strong);
  font-weight: 600;
}
h1 {
  font-size: 27px;
  line-height: 1.4;
}
h2 {
  font-size: 17px;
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
.amount {
  font-size: 17px;
}
.code {
  white-space: nowrap;
}
.iban .code {
  white-space: normal;
}
.written {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
/* A short text stays at the start of its cell, and a long one is aligned for its own language. */
div > bdi.written:only-child {
  display: inline-block;
  max-width: 100%;
  unicode-bidi: plaintext;
  vertical-align: top;
}
.excerpt {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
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
.row > * {
  max-width: 100%;
}
.detail {
  align-items: baseline;
  gap: 0 6px;
}
.filters {
  align-items: end;
}
.spread {
  justify-content: space-between;
}
.pictured {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 12px;
}
.card {
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--card);
  color: inherit;
}
