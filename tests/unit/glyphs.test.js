import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { GLYPHS } from '../../src/constants/Glyphs';

test('each icon is where the installed font has it', () => {
  const installed = Object.keys(GLYPHS).map((name) => [name, String.fromCodePoint(glyphMap[name])]);
  expect(GLYPHS).toEqual(Object.fromEntries(installed));
});
