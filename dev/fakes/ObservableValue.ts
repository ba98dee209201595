import { useSyncExternalStore } from 'react';

import { Emitter } from '../../src/lib/Emitter';

/** The state of a fake, which a test or a preview control can read and change. */
export class ObservableValue<Value> extends Emitter<Value> {
  constructor(public value: Value) {
    super();
  }

  setValue(value: Value): void {
    this.value = value;
    this.emit(value);
  }
}

export function useObservableValue<Value>(observable: ObservableValue<Value>): Value {
  return useSyncExternalStore(observable.subscribe, () => observable.value);
}
