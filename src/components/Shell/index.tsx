import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Surfaces } from '../../constants/Layout';
import { paperTheme } from '../../constants/Theme';
import { STATE_TITLES } from '../../constants/Wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBundledFonts } from '../../hooks/useBundledFonts';
import { SamplesContext } from '../../hooks/useSamples';
import { useAppSelector } from '../../hooks/useStore';
import { Navigation } from '../../navigation';
import { selectConnectionState } from '../../reducers/selectors';
import type { Runtime } from '../../store/runtime';
import { TapShield } from '../Common/touch/TapShield';
import { NoticeBar } from './NoticeBar';
import { SaveFailure } from './SaveFailure';

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function Content() {
  const boardId = useAppSelector(({ connection }) => connection.boardId);
  const state = useAppSelector((root) => (boardId ? selectConnectionState(root, boardId) : null));
  useAnnouncement(state && STATE_TITLES[state]);
  return (
    <>
      <StatusBar style="light" />
      <Navigation />
      <NoticeBar />
      <SaveFailure />
      {state === 'CONNECTED' && <KeepAwake />}
    </>
  );
}

export function Shell({ runtime }: { runtime: Runtime }) {
  if (!useBundledFonts()) return null;
  return (
    <Provider store={runtime.store}>
      <SamplesContext value={runtime.samples}>
        <GestureHandlerRootView style={Surfaces.fill}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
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
