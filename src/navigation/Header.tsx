import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { IconAction } from '../components/Common/Actions';
import type { IconName } from '../components/Common/Icon';
import { TitleBar } from '../components/Common/TitleBar';
import { Colors } from '../constants/Colors';
import type { ScreenProps } from './routes';

function GoBack({ icon, label }: { icon: IconName; label: string }) {
  const navigation = useNavigation();
  return <IconAction icon={icon} label={label} color={Colors.onHeader} onPress={() => navigation.goBack()} />;
}

function OpenSettings() {
  const navigation = useNavigation();
  return (
    <IconAction
      icon="cog-outline"
      label="Settings"
      color={Colors.onHeader}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

function OpenLayout() {
  const navigation = useNavigation();
  const { params } = useRoute<ScreenProps<'Dashboard'>['route']>();
  return (
    <IconAction
      icon="view-dashboard-edit-outline"
      label="Edit layout"
      color={Colors.onHeader}
      onPress={() => navigation.navigate('EditLayout', params)}
    />
  );
}

// Made once, so that a header has no new props until its screen gives it some.
export const HEADER_ACTIONS = {
  back: () => <GoBack icon="chevron-left" label="Back" />,
  done: () => <GoBack icon="check" label="Done" />,
  settings: () => <OpenSettings />,
  layout: () => <OpenLayout />,
};

export const renderHeader = ({ route, options, back }: NativeStackHeaderProps) => (
  <TitleBar
    title={options.title ?? route.name}
    left={back && HEADER_ACTIONS.back}
    right={options.headerRight}
  />
);
