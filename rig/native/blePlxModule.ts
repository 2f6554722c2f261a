import { BleManager } from '../phone/blePlx';
import type { Engine } from './engine';

// The library's JavaScript reads an error's codes from JSON: in an event, or as a rejection's message.
const packed = (error: Error | null) => error && JSON.stringify(error);
const refuse = (error: Error) => Promise.reject(new Error(JSON.stringify(error)));

/** The native half of react-native-ble-plx. It only translates: the habits are in the rig's model of the phone. */
export function blePlxModule(emit: Engine['emit']) {
  let model: BleManager;
  const watched = new Set<string>();
  const services = new Map<string, string[]>();
  const monitors = new Map<string, { remove(): void }>();
  const asDevice = (id: string, work: Promise<unknown>) => work.then(() => ({ id }), refuse);

  return {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',

    createClient() {
      model = new BleManager();
      model.onStateChange((state) => emit('StateChangeEvent', state));
    },
    state: () => model.state(),
    startDeviceScan: (uuids: string[] | null, options: object) =>
      model.startDeviceScan(uuids, options, (error, device) => emit('ScanEvent', [packed(error), device])),
    stopDeviceScan: () => model.stopDeviceScan(),

    isDeviceConnected: (id: string) => model.isDeviceConnected(id),
    connectToDevice(id: string, options: object) {
      if (!watched.has(id))
        model.onDeviceDisconnected(id, (error, device) =>
          emit('DisconnectionEvent', [packed(error), device]),
        );
      watched.add(id);
      return asDevice(id, model.connectToDevice(id, options));
    },
    cancelDeviceConnection: (id: string) => asDevice(id, model.cancelDeviceConnection(id)),
    requestConnectionPriorityForDevice: (id: string, priority: number) =>
      asDevice(id, model.requestConnectionPriorityForDevice(id, priority)),

    async discoverAllServicesAndCharacteristicsForDevice(id: string) {
      const { serviceUUIDs } = await model.discoverAllServicesAndCharacteristicsForDevice(id).catch(refuse);
      services.set(id, serviceUUIDs);
      return { id };
    },
    servicesForDevice: async (id: string) => services.get(id)?.map((uuid) => ({ uuid })),
    characteristicsForDevice: (id: string, service: string) =>
      model.characteristicsForDevice(id, service).catch(refuse),

    writeCharacteristicForDevice(id: string, service: string, uuid: string, value: string, asks: boolean) {
      const method = `writeCharacteristic${asks ? 'With' : 'Without'}ResponseForDevice` as const;
      return model[method](id, service, uuid, value).then(() => ({ uuid, value }), refuse);
    },
    /** The promise stays open for as long as the monitor does. */
    monitorCharacteristicForDevice: (id: string, service: string, uuid: string, transaction: string) =>
      new Promise<Error>((end) => {
        const monitor = model.monitorCharacteristicForDevice(id, service, uuid, (error, characteristic) =>
          error ? end(error) : emit('ReadEvent', [null, characteristic, transaction]),
        );
        monitors.set(transaction, monitor);
      }).then(refuse),
    cancelTransaction: async (transaction: string) => monitors.get(transaction)?.remove(),
  };
}
