import { DBusError, Message, Variant, type MessageBus } from '@jellybrick/dbus-next';

const MANAGER = 'org.freedesktop.DBus.ObjectManager';
const PROPERTIES = 'org.freedesktop.DBus.Properties';

type Properties = Record<string, Variant>;
type Methods = Record<string, (...args: never[]) => void | Promise<void>>;

export const text = (value: string) => new Variant('s', value);
export const texts = (values: string[]) => new Variant('as', values);
export const flag = (value: boolean) => new Variant('b', value);
export const pathTo = (path: string) => new Variant('o', path);
export const bytes = (value: string) => new Variant('ay', Buffer.from(value, 'latin1'));

/** Objects of one interface each, behind the ObjectManager that the D-Bus library lacks. */
export class ObjectTree {
  private readonly objects = new Map<string, { name: string; properties: Properties; methods: Methods }>();
  private isClosed = false;

  constructor(private readonly bus: MessageBus) {
    bus.addMethodHandler((call) => {
      this.answer(call).then(
        (reply) => this.send(reply),
        (error: unknown) => {
          if (!(error instanceof DBusError)) throw error;
          this.send(Message.newError(call, error.type, error.text));
        },
      );
      return true;
    });
  }

  add(path: string, name: string, properties: Properties, methods: Methods = {}): void {
    this.objects.set(path, { name, properties, methods });
    this.send(
      Message.newSignal('/', MANAGER, 'InterfacesAdded', 'oa{sa{sv}}', [path, { [name]: properties }]),
    );
  }

  has(path: string): boolean {
    return this.objects.has(path);
  }

  change(path: string, changed: Properties): void {
    const object = this.objects.get(path);
    if (!object) return;
    Object.assign(object.properties, changed);
    this.send(
      Message.newSignal(path, PROPERTIES, 'PropertiesChanged', 'sa{sv}as', [object.name, changed, []]),
    );
  }

  close(): void {
    this.isClosed = true;
    this.bus.disconnect();
  }

  private async answer(call: Message): Promise<Message> {
    if (call.member === 'GetManagedObjects') {
      const all = [...this.objects].map(([path, { name, properties }]) => [path, { [name]: properties }]);
      return Message.newMethodReturn(call, 'a{oa{sa{sv}}}', [Object.fromEntries(all)]);
    }
    const object = this.objects.get(call.path);
    if (object && call.member === 'GetAll')
      return Message.newMethodReturn(call, 'a{sv}', [object.properties]);
    const method = object?.methods[call.member];
    if (!method)
      throw new DBusError('org.freedesktop.DBus.Error.UnknownMethod', `${call.path} ${call.member}`);
    await method(...(call.body as never[]));
    return Message.newMethodReturn(call);
  }

  private send(message: Message): void {
    if (!this.isClosed) this.bus.send(message);
  }
}
