import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { noticeDismissed, type Notice } from '../../reducers/notice';
import { IconAction } from '../Common/Actions';
import { Icon } from '../Common/Icon';
import { Text } from '../Common/Text';

const SHOWN_MS = 5000;

/** Takes room of its own under the screen, so that it covers nothing. */
export function NoticeBar() {
  const notice = useAppSelector((state) => state.notice);
  return notice && <Bar key={notice.count} notice={notice} />;
}

function Bar({ notice }: { notice: Notice }) {
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(notice.text);
  const dismiss = () => dispatch(noticeDismissed());
  const isError = notice.tone === 'error';
  return (
    <Snackbar
      visible
      duration={SHOWN_MS}
      onDismiss={dismiss}
      elevation={0}
      style={styles.bar}
      // The screen above has already left room for the home bar.
      wrapperStyle={[styles.dock, { marginTop: -bottom }]}
    >
      <View style={[Surfaces.row, styles.content]}>
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          color={isError ? Colors.snackbarError : Colors.snackbarSuccess}
        />
        <Text style={styles.text}>{notice.text}</Text>
        <IconAction icon="close" label="Close" color={Colors.surface} onPress={dismiss} />
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'relative', backgroundColor: Colors.snackbar },
  bar: { margin: 0 },
  content: { marginVertical: -Space.medium, marginRight: -Space.medium },
  text: { flex: 1, paddingVertical: Space.small, fontSize: 14, color: Colors.surface },
});
