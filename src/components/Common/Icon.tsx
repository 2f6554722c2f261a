import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Colors } from '../../constants/Colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 24, color = Colors.text }: Props) {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
