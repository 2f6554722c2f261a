import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

interface Props {
  icon?: IconName;
  title: string;
  detail: string;
  action?: ReactNode;
}

/** The grey block that says what a screen is about. */
export function Identity({ icon, title, detail, action }: Props) {
  return (
    <View style={[Surfaces.row, styles.block]}>
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} size={28} />
        </View>
      )}
      <View style={Surfaces.fill}>
        <Words kind="title">{title}</Words>
        <Words kind="note">{detail}</Words>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    backgroundColor: Colors.ground,
    paddingHorizontal: Space.large,
    paddingVertical: Space.medium,
    gap: Space.large,
  },
  disc: {
    width: 52,
    height: 52,
    borderRadius: 26,
    borderWidth: 1,
    borderColor: Colors.inactive,
    backgroundColor: Colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
