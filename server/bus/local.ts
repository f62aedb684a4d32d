import type { Logger } from 'pino';
import type { Bus, Topic } from './events';

type Listener = (event: never) => unknown;

/** The bus of a single node. A listener that fails is logged and disturbs neither the others nor the sender. */
export function createLocalBus(log: Logger): Bus {
  const listeners = new Map<Topic, Set<Listener>>();

  return {
    publish(topic, event) {
      const report = (err: unknown): void => log.error({ err, topic }, 'A listener failed');
      for (const listener of listeners.get(topic) ?? []) {
        try {
          const outcome = listener(event as never);
          if (outcome instanceof Promise) outcome.catch(report);
        } catch (error) {
          report(error);
        }
      }
    },
    subscribe(topic, listener) {
      const topicListeners = listeners.get(topic) ?? new Set();
      listeners.set(topic, topicListeners.add(listener));
      return () => void topicListeners.delete(listener);
    },
    close: async () => listeners.clear(),
  };
}
