/** Returns a callback that reports its 0 to 1 as `start` to `end` of `onProgress`. */
export const scaleProgress = (onProgress, start, end) => fraction =>
  onProgress(start + (end - start) * fraction);
