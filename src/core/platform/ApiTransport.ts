import type { AxiosAdapter } from "axios";

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection fails. */
  onClose(code: number): void;
}

export interface Socket {
  sendText(text: string): void;
  /** No handler is called afterwards. */
  closeSocket(): void;
}

/** How the app reaches its server. */
export interface ApiTransport {
  /** Without a trailing slash. */
  baseUrl: string;
  httpAdapter: AxiosAdapter;
  openSocket(path: string, handlers: SocketHandlers): Socket;
}
