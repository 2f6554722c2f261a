import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import App from './App';
import { startLoadingFonts } from './src/hooks/useBundledFonts';

void startLoadingFonts();
registerRootComponent(App);
