import { readFileSync } from 'node:fs';
import vm from 'node:vm';
import type { Cancel, Clock } from '../../src/services/clock';

const FRAME_MS = 16;
const ERROR_LEVEL = 3;

// V8 has these. Hermes is not known to, so the app must do without them or bring its own.
const NOT_IN_HERMES = [
  'Atomics',
  'FinalizationRegistry',
  'Iterator',
  'SharedArrayBuffer',
  'WebAssembly',
  'Array.prototype.toSorted',
  'Intl.ListFormat',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'console',
];

/** What React Native's JavaScript leaves for its native side to call. */
interface Globals {
  JSON: JSON;
  Promise: PromiseConstructor;
  Date: DateConstructor;
  RN$AppRegistry: { runApplication(name: string, parameters: object): void };
  __rctDeviceEventEmitter: { emit(name: string, payload: unknown): void };
}

const compiled = new Map<string, vm.Script>();

/** Stands in for Hermes: a bare context whose time is the rig's. */
export class Engine {
  /** Exceptions that reached the top, and calls of `console.error`. */
  readonly errors: string[] = [];
  readonly globals = vm.createContext(vm.constants.DONT_CONTEXTIFY) as Globals;
  private readonly timers = new Map<number, Cancel>();
  private timerCount = 0;

  constructor(private readonly clock: Clock) {
    vm.runInContext(NOT_IN_HERMES.map((name) => `delete globalThis.${name};`).join(''), this.globals);
    const startedAt = Date.now();
    this.globals.Date.now = () => startedAt + Math.floor(clock.now());
    const clear = (id: number) => this.timers.get(id)?.();
    this.define({
      RN$Bridgeless: true,
      RN$registerCallableModule: () => {},
      RN$handleException: (error: unknown) => this.report(error),
      HermesInternal: { hasPromise: () => true },
      // Built into Hermes, but not into V8.
      TextEncoder,
      nativeLoggingHook: (text: string, level: number) => level >= ERROR_LEVEL && this.report(text),
      nativePerformanceNow: clock.now,
      setTimeout: (action: () => void, ms = 0) => this.startTimer(action, ms),
      setInterval: (action: () => void, ms = 0) => this.startTimer(action, Math.max(1, ms), true),
      requestAnimationFrame: (draw: (at: number) => void) =>
        this.startTimer(() => draw(clock.now()), FRAME_MS),
      clearTimeout: clear,
      clearInterval: clear,
      cancelAnimationFrame: clear,
    });
  }

  define(globals: object): void {
    Object.assign(this.globals, globals);
  }

  load(filename: string): void {
    const script = compiled.get(filename) ?? new vm.Script(readFileSync(filename, 'utf8'), { filename });
    compiled.set(filename, script);
    script.runInContext(this.globals);
  }

  /** Data as it arrives from native code: a copy, made of the context's own arrays and objects. */
  copy<T>(value: T): T {
    return value === undefined ? value : this.globals.JSON.parse(JSON.stringify(value));
  }

  promise<T>(answer: Promise<T>): Promise<T> {
    return this.globals.Promise.resolve(answer).then((value) => this.copy(value));
  }

  /** An event of a native module. */
  emit = (name: string, payload: unknown): void =>
    this.globals.__rctDeviceEventEmitter.emit(name, this.copy(payload));

  private report(error: unknown): true {
    this.errors.push((error as Error).stack ?? String(error));
    return true;
  }

  private startTimer(action: () => void, ms: number, repeats = false, id = ++this.timerCount): number {
    const fire = () => {
      this.timers.delete(id);
      if (repeats) this.startTimer(action, ms, repeats, id);
      action();
    };
    this.timers.set(id, this.clock.after(ms, fire));
    return id;
  }
}
