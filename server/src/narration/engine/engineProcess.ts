import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { Refusal } from '../../core/errors';
import { forkWorker } from '../../core/paths';
import type { EngineSettings, PhraseOrder, StepReply, StepRequest } from './protocol';

/** A step takes well under a second, or some seconds when it loads a model. */
const HUNG_AFTER_MS = 120_000;

/** The process that held a task is gone. The task can be started again. */
export class EngineCrash extends Error {}

export interface EngineTask {
  /** Resolves with MP3 when the step yields some. Only one step of any task may run at a time. */
  step(): Promise<Uint8Array | undefined>;
  forget(): void;
}

/** The server's handle on the engine's process, which is started again whenever it is found gone. */
export class EngineProcess {
  private child: ChildProcess | undefined;
  private nextTask = 0;
  private forgotten: number[] = [];

  constructor(
    private readonly settings: EngineSettings,
    private readonly onCrash: (cause: string) => void,
  ) {}

  start(order: PhraseOrder): EngineTask {
    const task = this.nextTask++;
    let holder: ChildProcess | undefined;
    return {
      step: async () => {
        if (holder && holder !== this.child) throw new EngineCrash();
        const request = { task, order: holder ? undefined : order, forget: this.forgotten.splice(0) };
        holder = this.child ??= this.spawn();
        const reply = await this.ask(holder, request);
        if ('error' in reply) throw new Refusal('voice_unavailable', reply.error);
        return reply.mp3;
      },
      forget: () => void this.forgotten.push(task),
    };
  }

  async close() {
    const { child } = this;
    this.child = undefined;
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  private spawn(): ChildProcess {
    const child = forkWorker('voice', [JSON.stringify(this.settings)], {
      execArgv: ['--expose-gc'],
    });
    const lose = (cause: string) => {
      if (this.child !== child) return;
      this.child = undefined;
      this.onCrash(cause);
    };
    child.on('exit', (code, signal) => lose(signal ?? `exit code ${code}`));
    child.on('error', (error) => lose(error.message));
    return child;
  }

  private ask(child: ChildProcess, request: StepRequest): Promise<StepReply> {
    return new Promise((resolve, reject) => {
      const watchdog = setTimeout(() => child.kill('SIGKILL'), HUNG_AFTER_MS);
      const settle = (reply?: StepReply) => {
        clearTimeout(watchdog);
        child.off('message', settle).off('exit', fail).off('error', fail);
        if (reply) resolve(reply);
        else reject(new EngineCrash());
      };
      const fail = () => settle();
      child.on('message', settle).on('exit', fail).on('error', fail).send(request);
    });
  }
}
