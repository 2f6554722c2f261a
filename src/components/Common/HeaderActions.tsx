import { useNavigation } from '@react-navigation/native';
import { Colors } from '../../constants/Colors';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsLoaded } from '../../reducers/selectors';
import { IconAction, type Action } from './Actions';
import type { IconName } from './Icon';

function HeaderAction(props: Action & { icon: IconName }) {
  return <IconAction color={Colors.onHeader} {...props} />;
}

export function GoBack() {
  const navigation = useNavigation();
  return <HeaderAction icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />;
}

export function Done() {
  const navigation = useNavigation();
  return <HeaderAction icon="check" label="Done" onPress={() => navigation.goBack()} />;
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

export function OpenDiagnostics({ boardId, color }: { boardId: string; color?: string }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Diagnostics', { boardId });
  return <IconAction icon="console" label="Diagnostics" color={color} onPress={open} />;
}
