import type { EventEmitter } from "../../../../core/eventEmitter";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { createTaskQueue, type TaskQueue } from "../../../../core/taskQueue";
import type { BookWithChapters } from "../../../../models/Book";
import { loadedBookAtom } from "../../atoms/playerAtoms";
import type {
  CommandOrigin,
  PlayerEvents,
  PlayerService,
  StopReason,
} from "../PlayerService";
import type { PlaybackController } from "./playbackController";

/** Runs commands in the order they were issued. Only `cancelPlayback` bypasses the queue. */
interface CommandQueue extends TaskQueue, Pick<PlayerService, "deferPlayback"> {
  /** `prepareBook` runs first, also when the Play is canceled. */
  enqueuePlay(
    origin: CommandOrigin,
    prepareBook?: () => Promise<void>,
  ): Promise<void>;
  /** `executeCommand` runs only if a book is loaded by then. */
  enqueueBookCommand(
    command: PlayerEvents["command"],
    executeCommand: (loadedBook: BookWithChapters) => Promise<void>,
  ): Promise<void>;
  /** Stops at once, and cancels each Play that is queued or deferred. */
  cancelPlayback(reason: StopReason): void;
}

export function createCommandQueue(
  { store }: ServiceContext,
  controller: PlaybackController,
  { emitEvent }: EventEmitter<PlayerEvents>,
): CommandQueue {
  const { enqueueTask } = createTaskQueue();
  let cancellationCount = 0;

  /** Wraps `task` so that it does nothing after the next `cancelPlayback`. */
  function createCancelableTask(
    task: () => Promise<void>,
  ): () => Promise<void> {
    const expectedCancellationCount = cancellationCount;
    return async () => {
      if (cancellationCount === expectedCancellationCount) {
        await task();
      }
    };
  }

  function enqueuePlay(
    origin: CommandOrigin,
    prepareBook?: () => Promise<void>,
  ): Promise<void> {
    const startPlayback = createCancelableTask(() =>
      controller.startPlayback(origin),
    );
    emitEvent("command", { type: "play", origin });
    return enqueueTask(async () => {
      await prepareBook?.();
      await startPlayback();
    });
  }

  return {
    enqueueTask,
    enqueuePlay,
    deferPlayback: (origin = "screen") =>
      createCancelableTask(() => enqueuePlay(origin)),

    enqueueBookCommand(command, executeCommand) {
      emitEvent("command", command);
      return enqueueTask(async () => {
        const loadedBook = store.get(loadedBookAtom);
        if (loadedBook) {
          await executeCommand(loadedBook);
        }
      });
    },

    cancelPlayback(reason) {
      cancellationCount += 1;
      controller.stopPlayback(reason);
    },
  };
}
