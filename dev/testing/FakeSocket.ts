/** The client's end of a WebSocket to FakeServer. */
export class FakeSocket extends EventTarget {
  isClosed = false;
  isAuthenticated = false;

  constructor(private readonly isValidToken: (accessToken: string) => boolean) {
    super();
    this.dispatchWhileOpen(new Event('open'));
  }

  send(frame: string): void {
    this.isAuthenticated = this.isValidToken(JSON.parse(frame).access);
    if (this.isAuthenticated) {
      this.receiveEvent({ type: 'ready' });
    } else {
      this.close(4401);
    }
  }

  close(code = 1000): void {
    if (!this.isClosed) {
      this.isClosed = true;
      queueMicrotask(() => this.dispatchEvent(Object.assign(new Event('close'), { code })));
    }
  }

  receiveEvent(event: object): void {
    this.dispatchWhileOpen(Object.assign(new Event('message'), { data: JSON.stringify(event) }));
  }

  private dispatchWhileOpen(event: Event): void {
    queueMicrotask(() => this.isClosed || this.dispatchEvent(event));
  }
}
