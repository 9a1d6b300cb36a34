import { getRetryDelayMs } from './backoff';

/** The server's close codes for a revoked token and an ended membership. */
const ACCESS_ENDED_CLOSE_CODES = [4401, 4403];

interface CursorSocketOptions {
  apiUrl: string;
  token: string;
  onCursor: (cursor: number) => void;
  onAccessEnded: () => void;
}

/** Reports the household's cursor on connection and after each change, until it is closed. */
export function openCursorSocket({
  apiUrl,
  token,
  onCursor,
  onAccessEnded,
}: CursorSocketOptions): () => void {
  let socket: WebSocket;
  let failureCount = 0;
  let reconnectTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function connectSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = (event) => {
      failureCount = 0;
      onCursor(JSON.parse(event.data).cursor);
    };
    socket.onclose = (event) => {
      if (ACCESS_ENDED_CLOSE_CODES.includes(event.code)) {
        onAccessEnded();
      }
      reconnectTimeoutId = setTimeout(connectSocket, getRetryDelayMs(failureCount));
      failureCount += 1;
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimeoutId);
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  };
}
