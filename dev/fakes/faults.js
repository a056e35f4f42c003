export class SimulatedFailure extends Error {}

const throwIfFailing = (device, callName) => {
  device.onCall(callName);
  if (device.failingCalls.includes(callName)) {
    throw new SimulatedFailure(`Simulated failure of ${callName}`);
  }
};

/** Rejects, never settles or takes `callDelayMs`, as `device` specifies. */
export const simulateFault = async (device, callName) => {
  throwIfFailing(device, callName);
  if (device.pendingCalls.includes(callName)) {
    await new Promise(() => {});
  }
  if (device.callDelayMs > 0) {
    await new Promise(resolve => setTimeout(resolve, device.callDelayMs));
  }
};

const mapMethods = (methods, wrapMethod) =>
  Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      wrapMethod(name, method),
    ]),
  );

/** Makes each of `methods` asynchronous and subject to the device's faults. */
export const injectAsyncFaults = (device, serviceName, methods) =>
  mapMethods(methods, (name, method) => async (...parameters) => {
    await simulateFault(device, `${serviceName}.${name}`);
    return method(...parameters);
  });

export const injectSyncFaults = (device, serviceName, methods) =>
  mapMethods(methods, (name, method) => (...parameters) => {
    throwIfFailing(device, `${serviceName}.${name}`);
    return method(...parameters);
  });
