import { Colors } from '../../constants/Colors';
import { IconAction, type Action } from './Actions';
import type { IconName } from './Icon';

export function HeaderAction(props: Action & { icon: IconName }) {
  return <IconAction color={Colors.onHeader} {...props} />;
}
