import type {Unsubscribe} from '../../services/interfaces';

export type EventEmitter<Value> = {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  emitEvent(value: Value): void;
};

export function createEventEmitter<Value>(): EventEmitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent: value => [...listeners].forEach(listener => listener(value)),
  };
}
