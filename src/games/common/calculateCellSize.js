/** Returns the size of each of `cellCount` cells that share `length` with their gaps. */
export const calculateCellSize = (length, cellCount, gap) =>
  Math.floor((length - gap * (cellCount - 1)) / cellCount);
