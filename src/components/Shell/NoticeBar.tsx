import { StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { noticeDismissed } from '../../reducers/notice';
import { IconAction } from '../Common/Actions';
import { Icon } from '../Common/Icon';
import { Words } from '../Common/Words';

const SHOWN_MS = 5000;

export function NoticeBar() {
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.notice);
  if (!notice) return null;
  const dismiss = () => dispatch(noticeDismissed());
  const isError = notice.tone === 'error';
  return (
    <Portal>
      <Snackbar key={notice.count} visible duration={SHOWN_MS} onDismiss={dismiss}>
        <View style={[Surfaces.row, styles.content]}>
          <Icon
            name={isError ? 'alert-circle' : 'check-circle'}
            color={isError ? Colors.snackbarError : Colors.snackbarSuccess}
          />
          <Words color={Colors.surface} style={Surfaces.fill}>
            {notice.text}
          </Words>
          <IconAction icon="close" label="Close" color={Colors.surface} onPress={dismiss} />
        </View>
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { marginVertical: -Space.small, marginRight: -Space.medium },
});
