import type { Unsubscribe } from './Emitter';

/** Has one listener, and keeps the values that are emitted before it subscribes. */
export class BufferedEmitter<Value> {
  private listener: ((value: Value) => void) | undefined;
  private readonly bufferedValues: Value[] = [];

  subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listener = listener;
    this.bufferedValues.splice(0).forEach(value => listener(value));
    return () => {
      this.listener = undefined;
    };
  };

  emit(value: Value): void {
    if (this.listener) {
      this.listener(value);
    } else {
      this.bufferedValues.push(value);
    }
  }
}
