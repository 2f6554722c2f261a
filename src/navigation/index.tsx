import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderAction } from '../components/Common/HeaderAction';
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
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

const GREY = { backgroundColor: Colors.ground };

/** A screen's code is loaded when it is first shown. */
export function Navigation() {
  const { left, right } = useSafeAreaInsets();
  const clearOfNotch = { paddingLeft: left, paddingRight: right };
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={({ navigation }) => ({
          headerStyle: { backgroundColor: Colors.header },
          headerTintColor: Colors.onHeader,
          headerTitleStyle: { fontWeight: '700' },
          headerTitleAlign: 'center',
          headerShadowVisible: false,
          contentStyle: clearOfNotch,
          // A swipe back from anywhere would take drags away from the sliders.
          fullScreenGestureEnabled: false,
          headerLeft: ({ canGoBack }) =>
            canGoBack && (
              <HeaderAction icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
            ),
        })}
      >
        <Stack.Screen
          name="Boards"
          getComponent={() => BoardsScreen}
          options={({ navigation }) => ({
            headerLeft: undefined,
            headerRight: () => (
              <HeaderAction
                icon="cog-outline"
                label="Settings"
                onPress={() => navigation.navigate('Settings')}
              />
            ),
          })}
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
          options={({ navigation, route }) => ({
            contentStyle: [clearOfNotch, GREY],
            headerRight: () => (
              <HeaderAction
                icon="view-dashboard-edit-outline"
                label="Edit layout"
                onPress={() => navigation.navigate('EditLayout', route.params)}
              />
            ),
          })}
        />
        <Stack.Screen
          name="EditLayout"
          getComponent={() => EditLayoutScreen}
          options={({ navigation }) => ({
            title: 'Edit layout',
            contentStyle: [clearOfNotch, GREY],
            headerRight: () => <HeaderAction icon="check" label="Done" onPress={() => navigation.goBack()} />,
          })}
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
