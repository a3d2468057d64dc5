import { runInNewContext } from 'node:vm';

import { scheduleOnRN } from 'react-native-worklets';

type AnyFunction = (...args: any[]) => any;

/** The properties that the worklets Babel plugin attaches to a function. */
interface Worklet extends AnyFunction {
  __closure: Record<string, unknown>;
  __initData: { code: string; location: string };
}

/** The Babel plugin's name for each worklet that has been called in isolation. */
export const calledWorkletNames = new Set<string>();

const originalsByStub = new WeakMap<AnyFunction, AnyFunction>();

function isWorklet(value: unknown): value is Worklet {
  return typeof value === 'function' && '__initData' in value;
}

export function isAppWorklet(value: unknown): value is Worklet {
  return isWorklet(value) && !value.__initData.location.includes('node_modules');
}

function cloneFunction(value: AnyFunction, name: string): AnyFunction {
  if (value === scheduleOnRN) return (stub, ...args) => scheduleOnRN(originalsByStub.get(stub)!, ...args);
  if (isAppWorklet(value)) return isolateWorklet(value);
  // Under Jest a library's worklets are its web implementations, which need their own module scope.
  if (isWorklet(value)) return value;

  function throwOnCall() {
    throw new Error(`Worklet calls the non-worklet function ${name}`);
  }
  originalsByStub.set(throwOnCall, value);
  return throwOnCall;
}

function cloneCapturedValue(value: unknown, name: string): unknown {
  if (typeof value === 'function') return cloneFunction(value as AnyFunction, name);
  if (typeof value !== 'object' || value === null || '_isReanimatedSharedValue' in value) return value;
  if (Array.isArray(value)) return value.map((item, index) => cloneCapturedValue(item, `${name}[${index}]`));
  if (value.constructor.name !== 'Object') {
    throw new Error(`Worklet captures ${name}, an instance of ${value.constructor.name}`);
  }
  return cloneProperties(value, `${name}.`);
}

function cloneProperties(source: object, namePrefix = '') {
  return Object.fromEntries(
    Object.entries(source).map(([key, value]) => [key, cloneCapturedValue(value, namePrefix + key)]),
  );
}

/**
 * Rebuilds `worklet` as a phone's UI runtime does: from its source text, in a separate JavaScript context, with a copy
 * of its closure. Only shared values keep their identity. Jest and the browser would run the original function, which
 * hides calls to non-worklets and captured class instances, both of which crash on a phone.
 */
export function isolateWorklet<Callback extends AnyFunction>(worklet: Callback): Callback {
  if (!isWorklet(worklet)) throw new Error(`Function ${worklet.name} is not a worklet`);
  const evaluatedFunction = runInNewContext(`(${worklet.__initData.code})`, { console, performance });
  const receiver = { __closure: cloneProperties(worklet.__closure) };

  function callWorklet(...args: unknown[]) {
    calledWorkletNames.add(evaluatedFunction.name);
    return evaluatedFunction.apply(receiver, args);
  }
  return Object.assign(callWorklet, worklet);
}
