import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  action?: ReactNode;
}

/** The grey block that says what a screen is about. */
export function Identity({ icon, title, detail, action }: Props) {
  return (
    <View style={[Surfaces.row, styles.block]}>
      <View style={styles.disc}>
        <Icon name={icon} size={24} />
      </View>
      <View style={Surfaces.fill}>
        <Text variant="title">{title}</Text>
        <Text variant="note">{detail}</Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    backgroundColor: Colors.ground,
    paddingHorizontal: Space.large,
    paddingVertical: Space.small,
    gap: Space.medium,
  },
  disc: {
    width: 44,
    height: 44,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: Colors.inactive,
    backgroundColor: Colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
