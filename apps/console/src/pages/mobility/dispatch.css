.call-map {
  position: relative;
  flex: none;
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: color-mix(in srgb, var(--blue) 12%, transparent);
}
.call-map > svg {
  display: block;
  width: 100%;
  cursor: grab;
  touch-action: none;
  user-select: none;
}
.call-map polygon {
  fill: var(--raised);
  stroke: var(--muted);
}
.call-map text {
  font-size: 12px;
  text-anchor: middle;
  dominant-baseline: central;
}
.call-map > .row {
  position: absolute;
  inset-block-end: 8px;
  inset-inline-end: 8px;
  gap: 4px;
}
.call-map .button {
  width: 44px;
  padding: 0;
}

.position {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 10px;
}
.call-stage {
  display: grid;
  gap: 4px;
  justify-items: start;
  align-content: center;
}

/* A row keeps its size whatever its caller adds, so no button below it moves. */
.board .call-stage,
.board .call-place {
  height: 124px;
}
.board .call-place {
  overflow-y: auto;
  align-content: safe center;
}
.call-steps {
  display: grid;
  grid-template: repeat(2, 44px) / repeat(2, 128px);
  gap: 8px;
}
.call-steps .button {
  width: 100%;
  padding-inline: 4px;
  white-space: nowrap;
}
.board-heading {
  min-height: 44px;
  justify-content: space-between;
}
