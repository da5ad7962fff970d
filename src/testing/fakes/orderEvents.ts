import type { OrderEventsService } from '@/services/orderEvents';

export function createFakeOrderEvents() {
  const listeners = new Set<() => void>();
  const service: OrderEventsService = {
    subscribe(_token, onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
  return {
    ...service,
    emitChange: () => listeners.forEach((listener) => listener()),
    getSubscriberCount: () => listeners.size,
  };
}
