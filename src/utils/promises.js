/** Settles like `promise`, or rejects once `timeoutMs` has passed. */
export const applyTimeout = (promise, timeoutMs) => {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(
      () => reject(new Error(`No result within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
};
