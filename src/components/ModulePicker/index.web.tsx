import { useAppDispatch } from '../../hooks/useStore';
import type { Sighting } from '../../services/transport/types';
import { getChooser } from '../../store/controlActions';
import { ModuleFinder } from '../ModuleFinder';
import { ChooserPage } from './ChooserPage';

export function ModulePicker({ onPick }: { onPick(sighting: Sighting): void }) {
  const chooser = useAppDispatch()(getChooser());
  return chooser ? <ChooserPage chooser={chooser} onPick={onPick} /> : <ModuleFinder onPick={onPick} />;
}
