import { openURL } from 'expo-linking';
import { SKETCH_LOCATION, SKETCH_URL } from '../../constants/Sketch';
import { useAppDispatch } from '../../hooks/useStore';
import { noticeRaised } from '../../reducers/notice';
import { TextAction } from '../Common/Actions';
import { CopyBox } from '../Common/CopyBox';
import { Text } from '../Common/Text';

export function SketchLocation() {
  const dispatch = useAppDispatch();
  const open = () =>
    openURL(SKETCH_LOCATION).catch(() =>
      dispatch(noticeRaised({ text: 'Could not open the link. Copy it instead.', tone: 'error' })),
    );
  return (
    <>
      <Text variant="note">
        {SKETCH_URL ? 'It is also at:' : 'It is also in the app’s source repository:'}
      </Text>
      <CopyBox text={SKETCH_LOCATION}>{SKETCH_URL && <TextAction label="Open" onPress={open} />}</CopyBox>
    </>
  );
}
