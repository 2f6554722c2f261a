import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NextTask } from '../components/Common/NextTask';
import { Colors } from '../constants/Colors';
import { navigationTheme } from '../constants/Theme';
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
import { HEADER_ACTIONS, renderHeader } from './Header';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

const GREY = { backgroundColor: Colors.ground };

const AFTER_HEADER = ({ children }: { children: ReactElement }) => <NextTask>{children}</NextTask>;
// For a screen that starts with only a few rows.
const AT_ONCE = ({ children }: { children: ReactElement }) => children;

/** A screen's code is loaded when it is first shown. */
export function Navigation() {
  const { left, right } = useSafeAreaInsets();
  const clearOfNotch = { paddingLeft: left, paddingRight: right };
  return (
    <NavigationContainer theme={navigationTheme} onStateChange={followWithFocus}>
      <Stack.Navigator
        screenLayout={AFTER_HEADER}
        screenOptions={{
          header: renderHeader,
          contentStyle: clearOfNotch,
          // A swipe back from anywhere would take drags away from the sliders.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen
          name="Boards"
          layout={AT_ONCE}
          getComponent={() => BoardsScreen}
          options={{
            headerRight: HEADER_ACTIONS.settings,
          }}
        />
        <Stack.Screen
          name="Scan"
          getComponent={() => ScanScreen}
          options={({ route }) => ({ title: route.params.boardId ? 'Choose module' : 'Scan & Add' })}
        />
        <Stack.Screen name="AddBoard" getComponent={() => AddBoardScreen} options={{ title: 'Scan & Add' }} />
        <Stack.Screen
          name="EditBoard"
          getComponent={() => EditBoardScreen}
          options={{ title: 'Edit board' }}
        />
        <Stack.Screen
          name="RenameBoard"
          getComponent={() => RenameBoardScreen}
          options={{ title: 'Rename board' }}
        />
        <Stack.Screen
          name="EnterKey"
          getComponent={() => EnterKeyScreen}
          options={{ title: 'Type the key' }}
        />
        <Stack.Screen
          name="Dashboard"
          getComponent={() => DashboardScreen}
          options={{ contentStyle: [clearOfNotch, GREY], headerRight: HEADER_ACTIONS.layout }}
        />
        <Stack.Screen
          name="EditLayout"
          layout={AT_ONCE}
          getComponent={() => EditLayoutScreen}
          options={{
            title: 'Edit layout',
            contentStyle: [clearOfNotch, GREY],
            headerRight: HEADER_ACTIONS.done,
          }}
        />
        <Stack.Screen
          name="PinSettings"
          getComponent={() => PinSettingsScreen}
          options={{ title: 'Pin Settings' }}
        />
        <Stack.Screen name="Diagnostics" getComponent={() => DiagnosticsScreen} />
        <Stack.Screen
          name="SketchHelp"
          getComponent={() => SketchHelpScreen}
          options={{ title: 'Sketch Help' }}
        />
        <Stack.Screen
          name="ClearBoard"
          getComponent={() => ClearBoardScreen}
          options={{ title: 'Sketch Help' }}
        />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
