import { randomBytes } from 'node:crypto';
import { isPromise } from 'node:util/types';
import type { Phone } from '../phone/phone';
import { blePlxModule } from './blePlxModule';
import type { Engine } from './engine';
import type { Fabric } from './fabric';
import type { Gestures } from './gestures';
import { SCREEN } from './views';

type Done = (error: null, result?: unknown) => void;

const ANDROID_15 = 35;
const DISPLAY = { ...SCREEN, scale: 3, fontScale: 1 };

// These must exist, and nothing depends on what they answer. A module that is named nowhere here is missing.
const SILENT = [
  'AccessibilityInfo',
  'AccessibilityManager',
  'DeviceEventManager',
  'ExceptionsManager',
  'ImageLoader',
  'KeyboardObserver',
  'NativeAnimatedModule',
  'NativeAnimatedTurboModule',
  'NativeReactNativeFeatureFlagsCxx',
  'RNSModule',
  'SoundManager',
];
const SILENT_IN_EXPO = ['ExpoClipboard', 'ExpoKeepAwake', 'ExpoLinking', 'ExpoSplashScreen'];

const silent = (names: string[]) => Object.fromEntries(names.map((name) => [name, {}]));
const constants = (values: object) => ({ getConstants: () => values });

/** Ignores a call of any method that it lacks. */
const lenient = (methods: object, answer = (): unknown => undefined) =>
  new Proxy(methods, {
    get: (target, name) => Reflect.get(target, name) ?? (name === '__esModule' ? undefined : answer),
  });

/** Hands each answer over in the context's own types. */
function linked(engine: Engine, modules: Record<string, object>): Record<string, object> {
  const link = (member: unknown) => {
    if (typeof member !== 'function') return engine.copy(member);
    return (...args: unknown[]) => {
      const answer: unknown = member(...args);
      return isPromise(answer) ? engine.promise(answer) : engine.copy(answer);
    };
  };
  const mapValues = <From, To>(source: Record<string, From>, map: (value: From) => To) =>
    Object.fromEntries(Object.entries(source).map(([name, value]) => [name, map(value)]));
  return mapValues(modules, (module) => lenient(mapValues({ ...module }, link)));
}

function storageModule(engine: Engine, { clock }: Phone, items: Map<string, string>) {
  const answer = (done: Done, result: unknown) => void clock.after(0, () => done(null, engine.copy(result)));
  const read = (keys: string[]) => keys.map((key) => [key, items.get(key) ?? null]);
  const write = (entries: [string, string][]) => entries.forEach((entry) => items.set(...entry));
  const remove = (keys: string[]) => keys.forEach((key) => items.delete(key));
  return {
    getAllKeys: (done: Done) => answer(done, [...items.keys()]),
    multiGet: (keys: string[], done: Done) => answer(done, read(keys)),
    multiSet: (entries: [string, string][], done: Done) => answer(done, write(entries)),
    multiRemove: (keys: string[], done: Done) => answer(done, remove(keys)),
  };
}

interface Parts {
  phone: Phone;
  fabric: Fabric;
  gestures: Gestures;
  storage: Map<string, string>;
}

/** Gives the context what native code would: the renderer, React Native's modules and Expo's. */
export function installModules(engine: Engine, { phone, fabric, gestures, storage }: Parts): void {
  const installer = (name: string) => ({
    installTurboModule() {
      engine.define({ [name]: lenient({}, () => engine.copy({})) });
      return true;
    },
  });
  const linking = { getInitialURL: async () => null };
  phone.appStates.add((state) => engine.emit('appStateDidChange', { app_state: state }));

  const modules = linked(engine, {
    ...silent(SILENT),
    AppState: constants({ initialAppState: 'active' }),
    BlePlx: blePlxModule(engine.emit),
    DeviceInfo: constants({ Dimensions: { window: DISPLAY, screen: DISPLAY } }),
    IntentAndroid: linking,
    LinkingManager: linking,
    NativeDOMCxx: fabric.measures,
    NativeMicrotasksCxx: { queueMicrotask },
    PermissionsAndroid: { checkPermission: async () => true },
    PlatformConstants: constants({
      ...(phone.os === 'android' ? { Version: ANDROID_15 } : { osVersion: '26.0', interfaceIdiom: 'phone' }),
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    ReanimatedModule: installer('__reanimatedModuleProxy'),
    RNCAsyncStorage: storageModule(engine, phone, storage),
    RNCSafeAreaContext: constants({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, ...SCREEN },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
    RNGestureHandlerModule: gestures.module,
    RNGetRandomValues: { getRandomBase64: (length: number) => randomBytes(length).toString('base64') },
    SourceCode: constants({ scriptURL: phone.os === 'ios' ? 'file:///app/main.jsbundle' : 'assets://main' }),
    StatusBarManager: constants({ HEIGHT: 47 }),
    WorkletsModule: installer('__workletsModuleProxy'),
  });
  const expoModules = linked(engine, {
    ...silent(SILENT_IN_EXPO),
    ExpoAsset: { downloadAsync: async (uri: string) => uri },
    ExpoFontLoader: { getLoadedFonts: () => [], loadAsync: async () => {} },
  });
  engine.define({
    nativeFabricUIManager: lenient(fabric.uiManager),
    nativeModuleProxy: modules,
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    expo: { modules: expoModules },
  });
}
