.pill {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 12px;
  /* Opaque, so that it keeps its contrast on a selected chip or row. */
  background: color-mix(in srgb, currentcolor 12%, var(--card));
  font-size: 12px;
  font-weight: 600;
}
.flags {
  gap: 4px;
}
.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 10px 14px;
  border-radius: 12px;
  background: color-mix(in srgb, currentcolor 12%, transparent);
}
.banner > p {
  display: flex;
  flex: 1 1 190px;
  align-items: center;
  gap: 10px;
  min-width: 0;
  overflow-wrap: anywhere;
}
.banner strong {
  color: inherit;
}
.banner svg {
  flex: none;
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(130px, 100%), 1fr));
  gap: 12px;
  overflow-wrap: anywhere;
}
.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.figures > * {
  flex: 1 1 138px;
  min-width: max-content;
}
.figures dd {
  font-size: clamp(16px, 4vw, 20px);
}

.tabs > .row {
  gap: 0;
  border-bottom: 1px solid var(--outline);
}
.tabs .chip {
  border-width: 0 0 3px;
  border-radius: 0;
  background: none;
  font-size: 17px;
}
.tabs .chip[aria-pressed='false'] {
  border-color: transparent;
}
.timeline {
  margin: 0;
  padding-block: 4px;
  list-style: none;
}
.timeline > li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 12px;
  padding-block: 12px;
}
.timeline > li + li {
  border-top: 1px solid var(--outline);
}
.timeline > li > svg {
  box-sizing: content-box;
  padding: 10px;
  border-radius: 12px;
  background: color-mix(in srgb, currentcolor 12%, transparent);
}
.timeline .row:not(.detail) {
  row-gap: 0;
}
.timeline time {
  margin-inline-start: auto;
}
.timeline .lines {
  column-gap: 20px;
}

.photos {
  display: flex;
  gap: 8px;
}
.photos img {
  display: block;
  width: 64px;
  aspect-ratio: 1;
  border-radius: 12px;
  background: var(--raised);
  object-fit: contain;
}
dialog .photos {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(280px, 100%), 1fr));
}
dialog .photos img {
  width: 100%;
  aspect-ratio: 4 / 3;
}

dialog.card {
  width: min(520px, 100vw - 16px);
  max-width: none;
  padding: clamp(16px, 4vw, 22px);
  border-radius: 24px;
  color: var(--body);
  overflow-wrap: anywhere;
}
/* Wide enough to read an identity document. */
dialog.card:has(.photos) {
  width: min(1000px, 100vw - 16px);
}
dialog [aria-busy='true'] {
  opacity: 0.6;
}
dialog header {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 8px;
}
dialog::backdrop {
  background: var(--scrim);
}

.empty {
  display: grid;
  gap: 12px;
  padding: 40px 16px;
  color: var(--muted);
  text-align: center;
  place-items: center;
}
.empty > svg {
  box-sizing: content-box;
  padding: 28px;
  border: 1px solid var(--outline);
  border-radius: 50%;
}
.skeleton > * {
  height: 44px;
  border-radius: 12px;
  background: var(--raised);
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
