import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Surfaces } from '../../constants/Layout';
import { paperTheme } from '../../constants/Theme';
import { useBundledFonts } from '../../hooks/useBundledFonts';
import { SamplesContext } from '../../hooks/useSamples';
import { useAppSelector } from '../../hooks/useStore';
import { useWarmUp } from '../../hooks/useWarmUp';
import { Navigation } from '../../navigation';
import { selectIsLoaded } from '../../reducers/selectors';
import type { Runtime } from '../../store/runtime';
import { TapShield } from '../Common/touch/TapShield';
import { LoadingPage } from './LoadingPage';
import { NoticeBar } from './NoticeBar';
import { SaveFailure } from './SaveFailure';

// Without them nothing is rendered until the window has been measured. A browser offers none.
const FIRST_METRICS = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, ...Dimensions.get('window') },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function Content() {
  const isLoaded = useAppSelector(selectIsLoaded);
  useWarmUp(isLoaded);
  const isConnected = useAppSelector(({ connection }) => connection.phase.name === 'connected');
  return (
    <>
      <StatusBar style="light" />
      {isLoaded ? <Navigation /> : <LoadingPage />}
      <NoticeBar />
      <SaveFailure />
      {isConnected && <KeepAwake />}
    </>
  );
}

export function Shell({ runtime }: { runtime: Runtime }) {
  if (!useBundledFonts()) return null;
  return (
    <Provider store={runtime.store}>
      <SamplesContext value={runtime.samples}>
        <GestureHandlerRootView style={Surfaces.fill}>
          <SafeAreaProvider initialMetrics={FIRST_METRICS}>
            <TapShield>
              <PaperProvider theme={paperTheme}>
                <Content />
              </PaperProvider>
            </TapShield>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </SamplesContext>
    </Provider>
  );
}
