import axios from "axios";

import type { ApiTransport } from "../platform/ApiTransport";

export const CLOSE_CODE_ABNORMAL = 1006;

/** Reaches the server at `baseUrl` through React Native's XMLHttpRequest and WebSocket. */
export function createNetworkTransport(baseUrl: string): ApiTransport {
  return {
    baseUrl,
    httpAdapter: axios.getAdapter(axios.defaults.adapter),
    openSocket(path, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(baseUrl.replace(/^http/, "ws") + path);
      socket.onopen = onOpen;
      socket.onmessage = ({ data }) => onMessage(String(data));
      socket.onclose = ({ code }) => onClose(code ?? CLOSE_CODE_ABNORMAL);

      return {
        sendText: (text) => socket.send(text),
        closeSocket() {
          socket.onopen = null;
          socket.onmessage = null;
          socket.onclose = null;
          socket.close();
        },
      };
    },
  };
}
