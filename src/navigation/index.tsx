import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BoardList } from '../components/BoardList';
import { HeaderAction } from '../components/Common/HeaderAction';
import { ClearingGuide, SketchGuide } from '../components/SketchGuide';
import { Colors } from '../constants/Colors';
import { navigationTheme } from '../constants/Theme';
import { AddBoardScreen } from '../screens/AddBoardScreen';
import { DashboardScreen } from '../screens/DashboardScreen';
import { DiagnosticsScreen } from '../screens/DiagnosticsScreen';
import { EditBoardScreen } from '../screens/EditBoardScreen';
import { EnterKeyScreen } from '../screens/EnterKeyScreen';
import { PinSettingsScreen } from '../screens/PinSettingsScreen';
import { RenameBoardScreen } from '../screens/RenameBoardScreen';
import { ScanScreen } from '../screens/ScanScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function Navigation() {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={({ navigation }) => ({
          headerStyle: { backgroundColor: Colors.header },
          headerTintColor: Colors.onHeader,
          headerTitleStyle: { fontWeight: '700' },
          headerTitleAlign: 'center',
          headerShadowVisible: false,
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
          component={BoardList}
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
          component={ScanScreen}
          options={({ route }) => ({ title: route.params.boardId ? 'Choose module' : 'Scan & Add' })}
        />
        <Stack.Screen name="AddBoard" component={AddBoardScreen} options={{ title: 'Scan & Add' }} />
        <Stack.Screen name="EditBoard" component={EditBoardScreen} options={{ title: 'Edit board' }} />
        <Stack.Screen name="RenameBoard" component={RenameBoardScreen} options={{ title: 'Rename board' }} />
        <Stack.Screen name="EnterKey" component={EnterKeyScreen} options={{ title: 'Type the key' }} />
        <Stack.Screen name="Dashboard" component={DashboardScreen} />
        <Stack.Screen name="PinSettings" component={PinSettingsScreen} options={{ title: 'Pin Settings' }} />
        <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
        <Stack.Screen name="SketchHelp" component={SketchGuide} options={{ title: 'Sketch Help' }} />
        <Stack.Screen name="ClearBoard" component={ClearingGuide} options={{ title: 'Sketch Help' }} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
