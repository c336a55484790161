export interface SocketListener {
  onOpen(): void;
  onFrame(frame: string): void;
  /** Also called when the connection could not be made. */
  onClose(code: number): void;
}

export interface Socket {
  send(frame: string): void;
  /** The listener gets no calls after this. */
  close(): void;
}

export type OpenSocket = (url: string, listener: SocketListener) => Socket;

export const openSocket: OpenSocket = (url, listener) => {
  const socket = new WebSocket(url);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = ({ data }) => listener.onFrame(String(data));
  socket.onclose = ({ code }) => listener.onClose(code);
  return {
    send(frame) {
      if (socket.readyState === WebSocket.OPEN) socket.send(frame);
    },
    close() {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
};
