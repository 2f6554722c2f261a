// Native modules other than Bluetooth, which the rig replaces.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
require('react-native').Dimensions.set({ window: PHONE, screen: PHONE });

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  loadAsync: async () => {},
  isLoaded: () => true,
}));
jest.mock('expo-clipboard', () => {
  let held = '';
  return {
    setStringAsync: jest.fn(async (text) => Boolean((held = text))),
    getStringAsync: async () => held,
  };
});

jest.mock('expo-keep-awake', () => {
  const { useEffect } = require('react');
  const screen = { isAwake: false };
  const useKeepAwake = () =>
    useEffect(() => {
      screen.isAwake = true;
      return () => void (screen.isAwake = false);
    }, []);
  return { screen, useKeepAwake };
});

// Its timers are real ones, which the rig's clock does not move. The browser tests run it.
jest.mock('../../src/hooks/useGrowing', () => ({ useGrowing: (items) => items }));

// A window tall enough for every row, since nothing is laid out here.
jest.mock('react-native/Libraries/Lists/FlatList', () => {
  const { createElement } = require('react');
  const FlatList = jest.requireActual('react-native/Libraries/Lists/FlatList').default;
  return {
    default: (props) =>
      createElement(FlatList, { ...props, initialNumToRender: 100, updateCellsBatchingPeriod: 1e6 }),
  };
});
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const window = () => ({ x: 0, y: 0, width: 400, height: 9000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: window,
    measureFirstChildLayout: window,
    measureItemLayout: () => ({ x: 0, y: 0, width: 200, height: 100 }),
  };
});
