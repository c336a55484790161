/** Runs asynchronous tasks one at a time, in the order of the calls. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** A task that rejects does not affect later ones. */
  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }
}
