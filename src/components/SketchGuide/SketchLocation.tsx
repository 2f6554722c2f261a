import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space } from '../../constants/Layout';
import { SKETCH_LOCATION, SKETCH_URL } from '../../constants/Sketch';
import { useAppDispatch } from '../../hooks/useStore';
import { noticeRaised } from '../../reducers/notice';
import { TextAction } from '../Common/Actions';
import { Section } from '../Common/Section';
import { Words } from '../Common/Words';

export function SketchLocation() {
  const dispatch = useAppDispatch();
  const fail = (text: string) => dispatch(noticeRaised({ text, tone: 'error' }));
  const copy = async () => {
    const isCopied = await setStringAsync(SKETCH_LOCATION).catch(() => false);
    if (isCopied) dispatch(noticeRaised({ text: 'Copied.', tone: 'success' }));
    else fail('Could not copy. Select the text instead.');
  };
  const open = () => openURL(SKETCH_LOCATION).catch(() => fail('Could not open the link. Copy it instead.'));
  return (
    <Section title="Get the sketch">
      <Words>
        {SKETCH_URL
          ? 'Download it on your computer from:'
          : 'It is in this folder of the app’s source repository:'}
      </Words>
      <View style={styles.box}>
        <Words kind="code" selectable color={Colors.text} style={styles.location}>
          {SKETCH_LOCATION}
        </Words>
        <TextAction label="Copy" onPress={copy} />
        {SKETCH_URL && <TextAction label="Open" onPress={open} />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: Space.medium,
    paddingRight: Space.tiny,
    borderRadius: 8,
    backgroundColor: Colors.ground,
  },
  location: { flex: 1, paddingVertical: Space.small },
});
