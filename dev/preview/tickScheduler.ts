/** Far more than the longest promise chain of one tick, which is a database transaction. */
const MICROTASK_TURN_COUNT = 200;
const RENDER_INTERVAL_MS = 200;

export interface TickScheduler {
  /** Resolves when the next simulated tick may run. */
  waitForNextTick(): Promise<void>;
  /** Holds back the ticks until `task` has settled, so that it takes no simulated time. */
  trackTask<Result>(task: Promise<Result>): Promise<Result>;
}

/** Unlike a timeout, a message is not delayed by the browser. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/**
 * Paces a fast-forward. React renders on each turn of the event loop, which costs far more than a
 * tick, so most ticks wait only for microtasks.
 */
export function createTickScheduler(): TickScheduler {
  const pendingTasks = new Set<Promise<unknown>>();
  let lastRenderMs = 0;

  async function flushMicrotasks(): Promise<void> {
    for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn++) {
      await Promise.resolve();
    }
  }

  return {
    async waitForNextTick() {
      if (performance.now() - lastRenderMs > RENDER_INTERVAL_MS) {
        await yieldToEventLoop();
        lastRenderMs = performance.now();
      }
      do {
        await Promise.allSettled(pendingTasks);
        await flushMicrotasks();
      } while (pendingTasks.size > 0);
    },
    trackTask(task) {
      pendingTasks.add(task);
      return task.finally(() => pendingTasks.delete(task));
    },
  };
}
