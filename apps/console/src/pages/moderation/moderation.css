.cases > [aria-current='true'] {
  border-color: var(--accent);
  background: color-mix(in srgb, var(--accent) 12%, transparent);
}

.workbench {
  display: grid;
  grid-template-columns: 250px minmax(0, 1fr);
  align-items: start;
  gap: 12px;
}
.workbench:not(:has(.cases > *)) {
  display: block;
}
.cases {
  position: relative;
  max-height: calc(100vh - 180px);
  overflow-y: auto;
  gap: 8px;
}
.cases > .card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  overflow-wrap: anywhere;
  gap: 6px;
  padding: 12px;
  outline-offset: -2px;
  text-align: start;
  cursor: pointer;
}

.case {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  align-items: start;
  gap: 12px;
  overflow-wrap: anywhere;
}
.case blockquote {
  margin: 0;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--raised);
  color: var(--strong);
  white-space: pre-wrap;
}
.workbench kbd,
.case kbd {
  padding: 0 6px;
  border: 1px solid var(--outline);
  border-radius: 6px;
  color: var(--muted);
  font: inherit;
  font-size: 12px;
}
.case .history {
  margin: -10px 0;
  padding: 0;
  list-style: none;
}
.case .history > li {
  display: grid;
  gap: 4px;
  padding: 10px 0;
}
.case .history > li + li {
  border-top: 1px solid var(--outline);
}

.case .lines {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 0;
  list-style: none;
}
.case .lines > [aria-current='true'] blockquote {
  outline: 2px solid var(--accent);
}
.queue-filters {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(136px, 1fr));
  align-items: end;
  gap: 8px;
}

.evidence {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 8px;
}
.evidence figure {
  overflow: hidden;
  margin: 0;
  border-radius: 12px;
  background: var(--raised);
}
.evidence :is(img, video) {
  display: block;
  width: 100%;
  height: 300px;
  object-fit: contain;
}
.evidence:has(.frames) > * {
  grid-column: 1 / -1;
}
.evidence .frames {
  overflow-x: auto;
  direction: ltr;
}
.evidence .frames img {
  width: auto;
  min-width: 100%;
  height: 68px;
}
.evidence[data-blurred='true'] img {
  filter: blur(18px) grayscale(0.6);
}

@media (hover: none) {
  .workbench .shortcuts,
  .case kbd {
    display: none;
  }
}
@media (width < 1000px) {
  .workbench {
    grid-template-columns: minmax(0, 1fr);
  }
  .cases {
    max-height: 240px;
  }
}
