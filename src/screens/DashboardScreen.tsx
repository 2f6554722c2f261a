import { useLayoutEffect, useState } from 'react';
import { HeaderAction } from '../components/Common/HeaderAction';
import { Dashboard } from '../components/Dashboard';
import { useAppSelector } from '../hooks/useStore';
import type { ScreenProps } from '../navigation/routes';

export function DashboardScreen({ navigation, route }: ScreenProps<'Dashboard'>) {
  const board = useAppSelector((state) => state.boards[route.params.boardId]);
  const [isEditing, setIsEditing] = useState(false);
  useLayoutEffect(() => {
    navigation.setOptions({
      title: isEditing ? 'Edit layout' : 'Dashboard',
      headerRight: () => (
        <HeaderAction
          icon={isEditing ? 'check' : 'view-dashboard-edit-outline'}
          label={isEditing ? 'Done' : 'Edit layout'}
          onPress={() => setIsEditing(!isEditing)}
        />
      ),
    });
  }, [navigation, isEditing]);
  return board ? <Dashboard board={board} isEditing={isEditing} /> : null;
}
