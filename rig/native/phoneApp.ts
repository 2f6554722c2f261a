import { phoneScriptOf } from '../../scripts/lib/phoneBundles';
import type { Rig } from '../rig';
import { Engine } from './engine';
import { Fabric } from './fabric';
import { Gestures } from './gestures';
import { installModules } from './modules';
import { TouchScreen, type Touch } from './touchScreen';
import { nameOf, textOf, type View } from './views';

type Wording = string | RegExp;

const TAP_MS = 50;
const LOOK_EVERY_MS = 50;
const PATIENCE_MS = 8000;

const matches = (text: string, wording: Wording) =>
  typeof wording === 'string' ? text === wording : wording.test(text);

/** The release bundle for the rig's phone, launched, with a user's eyes and hands for it. */
export class PhoneApp {
  readonly storage: Map<string, string>;
  readonly touchScreen: TouchScreen;
  readonly errors: string[];
  private readonly fabric: Fabric;
  private editCount = 0;

  constructor(
    readonly rig: Rig,
    saved: Iterable<[string, string]> = [],
  ) {
    const { clock, phone } = rig;
    const engine = new Engine(clock);
    const gestures = new Gestures(phone.os, engine.emit);
    this.errors = engine.errors;
    this.storage = new Map(saved);
    this.fabric = new Fabric(engine, clock);
    this.touchScreen = new TouchScreen(phone, this.fabric, gestures);
    installModules(engine, { phone, gestures, fabric: this.fabric, storage: this.storage });
    engine.load(phoneScriptOf(phone.os));
    this.failOnErrors();
    const surface = engine.copy({ rootTag: 1, initialProps: {}, fabric: true });
    engine.globals.RN$AppRegistry.runApplication('main', surface);
  }

  /** The native header's. */
  get title(): unknown {
    return this.fabric.shown.find(({ type }) => type === 'RNSScreenStackHeaderConfig')?.props.title;
  }

  /** The texts and the labels on the top screen. */
  get words(): string[] {
    return this.fabric.shown.flatMap((view) => [
      ...(view.props.accessibilityLabel ? [nameOf(view)] : []),
      ...(view.type === 'RCTText' ? [textOf(view)] : []),
    ]);
  }

  sees(wording: Wording): boolean {
    return this.words.some((text) => matches(text, wording));
  }

  /** Lets time pass. Throws if the app has met an error. */
  async run(ms: number): Promise<void> {
    await this.rig.clock.run(ms);
    this.failOnErrors();
  }

  async until(condition: () => unknown, what: Wording = String(condition)): Promise<void> {
    for (let waited = 0; !condition(); waited += LOOK_EVERY_MS) {
      if (waited >= PATIENCE_MS) throw this.missing(what);
      await this.run(LOOK_EVERY_MS);
    }
  }

  see(wording: Wording): Promise<void> {
    return this.until(() => this.sees(wording), wording);
  }

  /** Puts a finger on the control of that name. No time passes. */
  touch(name: Wording, across?: number): Touch {
    return this.touchScreen.land(this.control(name), across);
  }

  async tap(name: Wording, across?: number): Promise<void> {
    await this.see(name);
    const finger = this.touch(name, across);
    await this.run(TAP_MS);
    finger.lift();
    await this.run(0);
  }

  /** With a screen reader, or on Android a hardware key. */
  async activate(name: Wording): Promise<void> {
    this.touchScreen.activate(this.control(name));
    await this.run(0);
  }

  async type(label: Wording, text: string): Promise<void> {
    const field = this.find(label, ({ type }) => type.includes('TextInput'));
    this.fabric.send(field, 'topChange', { text, eventCount: ++this.editCount });
    await this.run(0);
  }

  /** The native stack takes its top screen away, and then says so. */
  async back(): Promise<void> {
    const screen = this.fabric.shown.findLast(({ type }) => type === 'RNSScreen');
    if (!screen) throw this.missing('a screen');
    this.fabric.send(screen, 'topDismissed', { dismissCount: 1 });
    await this.run(0);
  }

  private control(name: Wording): View {
    return this.find(name, ({ type, props }) => type === 'RCTView' && props.accessible === true);
  }

  /** The last, since a dialog comes after what it covers. */
  private find(name: Wording, isKind: (view: View) => boolean): View {
    const view = this.fabric.shown.findLast((shown) => isKind(shown) && matches(nameOf(shown), name));
    if (!view) throw this.missing(name);
    return view;
  }

  private missing(what: Wording): Error {
    return new Error(`Looked in vain for ${what}. The screen shows: ${this.words.join(' | ')}`);
  }

  private failOnErrors(): void {
    if (this.errors.length > 0) throw new Error(`The app met an error:\n${this.errors.join('\n')}`);
  }
}
