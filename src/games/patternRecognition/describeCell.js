export const describeCell = (cellIndex, gridSize) =>
  `Row ${Math.floor(cellIndex / gridSize) + 1}, column ${(cellIndex % gridSize) + 1}`;
