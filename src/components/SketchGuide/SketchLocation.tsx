import { openURL } from 'expo-linking';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space } from '../../constants/Layout';
import { SKETCH_LOCATION, SKETCH_URL } from '../../constants/Sketch';
import { useCopy } from '../../hooks/useCopy';
import { useAppDispatch } from '../../hooks/useStore';
import { noticeRaised } from '../../reducers/notice';
import { TextAction } from '../Common/Actions';
import { Words } from '../Common/Words';

export function SketchLocation() {
  const dispatch = useAppDispatch();
  const copy = useCopy();
  const open = () =>
    openURL(SKETCH_LOCATION).catch(() =>
      dispatch(noticeRaised({ text: 'Could not open the link. Copy it instead.', tone: 'error' })),
    );
  return (
    <>
      <Words kind="note">
        {SKETCH_URL ? 'It is also at:' : 'It is also in the app’s source repository:'}
      </Words>
      <View style={styles.box}>
        <Words kind="code" selectable color={Colors.text} style={styles.location}>
          {SKETCH_LOCATION}
        </Words>
        <TextAction label="Copy" onPress={() => copy(SKETCH_LOCATION)} />
        {SKETCH_URL && <TextAction label="Open" onPress={open} />}
      </View>
    </>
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
