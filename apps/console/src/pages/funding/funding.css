.row.copyable {
  flex-wrap: nowrap;
}
/* Wide enough to map a statement's columns on. */
dialog.card:has(.preview) {
  width: min(1000px, 100vw - 16px);
}
.preview {
  display: flex;
  gap: 8px;
  overflow-x: auto;
}
.preview > * {
  flex: 1 0 146px;
  min-width: 0;
}
.preview bdi {
  display: block;
  overflow: hidden;
  min-height: 1lh;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.field input[type='file'] {
  align-content: center;
}
