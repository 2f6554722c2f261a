import { useNavigation } from '@react-navigation/native';
import { IconAction, type Action } from '../components/Common/Actions';
import type { IconName } from '../components/Common/Icon';
import { Colors } from '../constants/Colors';
import { useAppSelector } from '../hooks/useStore';
import { selectIsLoaded } from '../reducers/selectors';

function HeaderAction(props: Action & { icon: IconName }) {
  return <IconAction color={Colors.onHeader} {...props} />;
}

export function GoBack({ icon, label }: { icon: IconName; label: string }) {
  const navigation = useNavigation();
  return <HeaderAction icon={icon} label={label} onPress={() => navigation.goBack()} />;
}

export function OpenSettings() {
  const navigation = useNavigation();
  if (!useAppSelector(selectIsLoaded)) return null;
  return <HeaderAction icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />;
}

export function OpenLayout({ boardId }: { boardId: string }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('EditLayout', { boardId });
  return <HeaderAction icon="view-dashboard-edit-outline" label="Edit layout" onPress={open} />;
}
