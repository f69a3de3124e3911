.copies {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: 8px;
}
.copies > section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}
.copies > section + section {
  grid-column: 2;
}
.copies h3 {
  margin: 0;
  font-size: 14px;
}
