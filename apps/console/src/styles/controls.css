.button,
.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  padding: 4px 14px;
  border: 1px solid transparent;
  border-radius: 12px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:hover,
.chip:hover {
  filter: brightness(1.08);
}
.button:active,
.chip:active {
  filter: brightness(0.92);
}
.button > svg {
  flex: none;
}
.button[aria-disabled='true'] {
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
  background: color-mix(in srgb, currentcolor 12%, transparent);
  color: var(--red);
}
.chip {
  border-radius: 999px;
}
.chip:is([aria-pressed='true'], [aria-current='page']) {
  border-color: currentcolor;
  background: color-mix(in srgb, currentcolor 12%, transparent);
  color: var(--accent);
}
@media (width < 800px) {
  /* One line that scrolls, so that the records start on the first screen. */
  .row.chips {
    flex-wrap: nowrap;
    max-width: 100%;
    overflow-x: auto;
    scrollbar-width: thin;
  }
  .chips > .chip {
    flex: none;
    outline-offset: -2px;
  }
  dialog .row.chips {
    flex-wrap: wrap;
  }
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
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
.select {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: center;
}
.select > * {
  grid-area: 1 / 1;
}
.field .select > select {
  padding-inline-end: 40px;
  appearance: none;
}
.select > svg {
  justify-self: end;
  margin-inline-end: 14px;
  pointer-events: none;
}
.field textarea {
  min-height: 66px;
  resize: vertical;
  field-sizing: content;
}
/* Groups of Arabic-Indic digits would otherwise swap places. */
.field input[dir='ltr'] {
  unicode-bidi: bidi-override;
}
.field small:empty {
  display: none;
}
.field:has([type='search']) {
  max-width: 480px;
}
.field [aria-invalid='true'] {
  border-color: var(--red);
  outline-color: var(--red);
}
.field [role='alert'] {
  color: var(--red);
}
.check {
  flex-wrap: nowrap;
  min-height: 44px;
  accent-color: var(--accentFill);
}
.tick {
  justify-content: center;
  width: 44px;
}
.tick > input {
  width: 18px;
  height: 18px;
}
.dates > .field {
  width: min(170px, 50vw - 20px);
}
.field [type='date'] {
  padding-inline: 8px;
}
.dates > [role='alert'] {
  flex-basis: 100%;
  color: var(--red);
}
