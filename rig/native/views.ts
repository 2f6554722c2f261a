export const SCREEN = { width: 390, height: 844 };
const ROW_HEIGHT = 44;

/** A node of Fabric's tree. React changes a view by making a new node with the same tag. */
export interface View {
  tag: number;
  type: string;
  props: Record<string, unknown>;
  children: View[];
  /** React's own handle, to which events are addressed. */
  instance: object;
}

export const allIn = (views: View[]): View[] => views.flatMap((view) => [view, ...allIn(view.children)]);

/** Leaves out the screens that another one covers. */
export const shownIn = (views: View[]): View[] =>
  views.flatMap((view) => [
    view,
    ...shownIn(view.type === 'RNSScreenStack' ? view.children.slice(-1) : view.children),
  ]);

export const textOf = ({ type, props, children }: View): string =>
  type === 'RCTRawText' ? String(props.text) : children.map(textOf).join('');

/** What a screen reader calls it. */
export const nameOf = (view: View): string => String(view.props.accessibilityLabel ?? textOf(view));

const holdsList = ({ type, children }: View): boolean => type === 'RCTScrollView' || children.some(holdsList);

/** In place of layout: a list fills the screen, and any other view is one row. */
export const sizeOf = (view: View) => ({ ...SCREEN, ...(!holdsList(view) && { height: ROW_HEIGHT }) });

/** Each view has a place of its own, so a finger on one is outside all the others. */
export const topOf = (view: View): number => view.tag * SCREEN.height;
