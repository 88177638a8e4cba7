/** Replaces the global WebSocket in tests. It opens no connection. */
export class FakeWebSocket {
  static latestInstance: FakeWebSocket | undefined;

  readonly sentMessages: string[] = [];
  onopen: (() => void) | null = null;
  onmessage: ((event: {data: string}) => void) | null = null;
  onclose: ((event: {code: number}) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.latestInstance = this;
  }

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(code = 1000): void {
    this.onclose?.({code});
  }

  receiveTopic(topic: string): void {
    this.onmessage?.({data: JSON.stringify({topic})});
  }
}
