/** Replaces the global WebSocket. A test plays the server by calling an instance's handlers. */
export class MockWebSocket {
  static instances: MockWebSocket[] = [];

  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    MockWebSocket.instances.push(this);
  }
}
