import { act } from '@testing-library/react-native';

/** Holds a device state that the app subscribes to, such as whether it is in the foreground. */
export function createObservable<Value>(value: Value) {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set: (newValue: Value) => {
      value = newValue;
      act(() => listeners.forEach(listener => listener()));
    },
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
