import type { Log } from './log';

/** Background work that is logged when it fails and waited for at shutdown. */
export class Chores {
  private readonly timers: NodeJS.Timeout[] = [];
  private readonly running = new Map<string, Promise<unknown>>();

  constructor(private readonly log: Log) {}

  /** Does nothing while a run of the same name is under way. */
  run(name: string, work: () => Promise<unknown>): void {
    if (this.running.has(name)) return;
    const run = work().catch((err: unknown) => this.log.error({ err }, `Could not ${name}`));
    this.running.set(
      name,
      run.finally(() => this.running.delete(name)),
    );
  }

  every(intervalMs: number, name: string, work: () => Promise<unknown>): void {
    this.timers.push(setInterval(() => this.run(name, work), intervalMs).unref());
  }

  async close(): Promise<void> {
    this.timers.forEach(clearInterval);
    await Promise.all(this.running.values());
  }
}
