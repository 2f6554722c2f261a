import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Done, GoBack, OpenLayout, OpenSettings } from '../components/Common/HeaderActions';
import { NextTask } from '../components/Common/NextTask';
import { Colors } from '../constants/Colors';
import { navigationTheme } from '../constants/Theme';
import { useHasOneBar } from '../hooks/useIsShort';
import { AddBoardScreen } from '../screens/AddBoardScreen';
import { BoardsScreen } from '../screens/BoardsScreen';
import { ClearBoardScreen } from '../screens/ClearBoardScreen';
import { DashboardScreen } from '../screens/DashboardScreen';
import { DiagnosticsScreen } from '../screens/DiagnosticsScreen';
import { EditBoardScreen } from '../screens/EditBoardScreen';
import { EditLayoutScreen } from '../screens/EditLayoutScreen';
import { EnterKeyScreen } from '../screens/EnterKeyScreen';
import { PinSettingsScreen } from '../screens/PinSettingsScreen';
import { RenameBoardScreen } from '../screens/RenameBoardScreen';
import { ScanScreen } from '../screens/ScanScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SketchHelpScreen } from '../screens/SketchHelpScreen';
import { followWithFocus } from './followWithFocus';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

const GREY = { backgroundColor: Colors.ground };

const HEADER: NativeStackNavigationOptions = {
  headerStyle: { backgroundColor: Colors.header },
  headerTintColor: Colors.onHeader,
  headerTitleStyle: { fontWeight: '700' },
  headerTitleAlign: 'center',
  headerShadowVisible: false,
  // The system's back button raises no tap shield, so a double tap on it could leave two screens.
  headerBackVisible: false,
  headerLeft: ({ canGoBack }) => (canGoBack ? <GoBack /> : null),
  // iOS 26 would put pale glass behind the white icons.
  headerLeftBackgroundVisible: false,
  headerRightBackgroundVisible: false,
};

export function Navigation() {
  const { left, right } = useSafeAreaInsets();
  const clearOfNotch = { paddingLeft: left, paddingRight: right };
  const withBoardBar = { contentStyle: [clearOfNotch, GREY], headerShown: !useHasOneBar() };
  return (
    <NavigationContainer theme={navigationTheme} onStateChange={followWithFocus}>
      <Stack.Navigator
        screenLayout={({ children }) => <NextTask>{children}</NextTask>}
        screenOptions={{
          ...HEADER,
          contentStyle: clearOfNotch,
          // A swipe back from anywhere would take drags away from the sliders.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen
          name="Boards"
          component={BoardsScreen}
          options={{ headerRight: () => <OpenSettings /> }}
        />
        <Stack.Screen
          name="Scan"
          component={ScanScreen}
          options={({ route }) => ({ title: route.params.boardId ? 'Choose module' : 'Scan & Add' })}
        />
        <Stack.Screen name="AddBoard" component={AddBoardScreen} options={{ title: 'Scan & Add' }} />
        <Stack.Screen name="EditBoard" component={EditBoardScreen} options={{ title: 'Edit board' }} />
        <Stack.Screen name="RenameBoard" component={RenameBoardScreen} options={{ title: 'Rename board' }} />
        <Stack.Screen name="EnterKey" component={EnterKeyScreen} options={{ title: 'Type the key' }} />
        <Stack.Screen
          name="Dashboard"
          component={DashboardScreen}
          options={({ route }) => ({
            ...withBoardBar,
            headerRight: () => <OpenLayout boardId={route.params.boardId} />,
          })}
        />
        <Stack.Screen
          name="EditLayout"
          component={EditLayoutScreen}
          options={{
            title: 'Edit layout',
            ...withBoardBar,
            headerRight: () => <Done />,
          }}
        />
        <Stack.Screen name="PinSettings" component={PinSettingsScreen} options={{ title: 'Pin Settings' }} />
        <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
        <Stack.Screen name="SketchHelp" component={SketchHelpScreen} options={{ title: 'Sketch Help' }} />
        <Stack.Screen name="ClearBoard" component={ClearBoardScreen} options={{ title: 'Sketch Help' }} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
