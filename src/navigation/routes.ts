import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BoardType } from '../model/types';
import type { ModuleChoice } from '../store/boardActions';

export type Routes = {
  Boards: undefined;
  /** With a board id, the module picked goes back to that board's form. */
  Scan: { boardId?: string };
  AddBoard: { module: ModuleChoice };
  EditBoard: { boardId: string; boardType?: BoardType; module?: ModuleChoice };
  RenameBoard: { boardId: string };
  EnterKey: { boardId: string };
  Dashboard: { boardId: string };
  EditLayout: { boardId: string };
  PinSettings: { boardId: string; pinKey: string };
  Diagnostics: { boardId: string };
  SketchHelp: undefined;
  ClearBoard: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** That board's Dashboard, with only Boards behind it. */
export const freshDashboard = (boardId: string) => ({
  index: 1,
  routes: [{ name: 'Boards' as const }, { name: 'Dashboard' as const, params: { boardId } }],
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged with the library's own
    interface RootParamList extends Routes {}
  }
}
