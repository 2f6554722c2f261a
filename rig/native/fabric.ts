import type { Clock } from '../../src/services/clock';
import type { Engine } from './engine';
import { allIn, shownIn, sizeOf, topOf, type View } from './views';

type Props = View['props'];
type Measured = (...numbers: number[]) => void;

const PRIORITY = { discrete: 1, continuous: 2, usual: 3, idle: 4 };
const DISCRETE_EVENTS = ['topTouchStart', 'topTouchEnd', 'topTouchCancel', 'topClick'];

const extentOf = (view: View) => [sizeOf(view).width, sizeOf(view).height];

const changed = (view: View, props: Props, children = view.children): View => ({
  ...view,
  props: { ...view.props, ...props },
  children: [...children],
});

/** Stands in for React Native's renderer: keeps the tree that React commits, and sends events to it. */
export class Fabric {
  private roots: View[] = [];
  private readonly laidOut = new Set<number>();
  private priority = PRIORITY.usual;
  private handleEvent = (_instance: object, _type: string, _payload: object) => {};

  constructor(
    private readonly engine: Engine,
    private readonly clock: Clock,
  ) {}

  readonly measures = {
    measure: (view: View, done: Measured) => done(0, 0, ...extentOf(view), 0, topOf(view)),
    measureInWindow: (view: View, done: Measured) => done(0, topOf(view), ...extentOf(view)),
    measureLayout: (view: View, _from: View, _fail: unknown, done: Measured) => done(0, 0, ...extentOf(view)),
    getBoundingClientRect: (view: View) => [0, topOf(view), ...extentOf(view)],
  };

  readonly uiManager = {
    ...this.measures,
    createNode: (tag: number, type: string, _root: number, props: Props | null, instance: object): View => ({
      tag,
      type,
      props: { ...props },
      children: [],
      instance,
    }),
    cloneNodeWithNewProps: (view: View, props: Props) => changed(view, props),
    cloneNodeWithNewChildren: (view: View) => changed(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view: View, props: Props) => changed(view, props, []),
    appendChild: (parent: View, child: View) => parent.children.push(child),
    createChildSet: (): View[] => [],
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot: (_root: number, set: View[]) => this.commit(set),
    registerEventHandler: (handler: Fabric['handleEvent']) => (this.handleEvent = handler),
    unstable_DiscreteEventPriority: PRIORITY.discrete,
    unstable_ContinuousEventPriority: PRIORITY.continuous,
    unstable_DefaultEventPriority: PRIORITY.usual,
    unstable_IdleEventPriority: PRIORITY.idle,
    unstable_getCurrentEventPriority: () => this.priority,
  };

  get shown(): View[] {
    return shownIn(this.roots);
  }

  send(view: View, type: string, payload: object = {}): void {
    this.priority = DISCRETE_EVENTS.includes(type) ? PRIORITY.discrete : PRIORITY.usual;
    this.handleEvent(view.instance, type, this.engine.copy({ target: view.tag, ...payload }));
    this.priority = PRIORITY.usual;
  }

  private commit(roots: View[]): void {
    this.roots = roots;
    this.clock.after(0, () => this.roots === roots && this.announceLayouts());
  }

  private announceLayouts(): void {
    for (const view of allIn(this.roots)) {
      if (!view.props.onLayout || this.laidOut.has(view.tag)) continue;
      this.laidOut.add(view.tag);
      this.send(view, 'topLayout', { layout: { x: 0, y: 0, ...sizeOf(view) } });
    }
  }
}
