import { PinForm } from '../components/PinForm';
import { useAppSelector } from '../hooks/useStore';
import type { ScreenProps } from '../navigation/routes';

export function PinSettingsScreen({ route }: ScreenProps<'PinSettings'>) {
  const { boardId, pinKey } = route.params;
  const pin = useAppSelector((state) => state.pins[boardId]?.[pinKey]);
  return pin ? <PinForm key={pin.id} pin={pin} /> : null;
}
