import { io } from 'socket.io-client';

export interface OrderEventsService {
  /** Calls `onChange` whenever an order may have changed. Returns the unsubscriber. */
  subscribe(token: string, onChange: () => void): () => void;
}

export function createOrderEvents(apiUrl: string): OrderEventsService {
  return {
    subscribe(token, onChange) {
      // Long polling would need sticky sessions, so the server accepts only WebSocket.
      const socket = io(apiUrl, { transports: ['websocket'], auth: { token }, forceNew: true });
      socket.on('order_updated', () => onChange());
      // Events sent while the socket was down are not replayed.
      socket.on('connect', onChange);
      return () => socket.disconnect();
    },
  };
}
