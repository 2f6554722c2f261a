import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { Surfaces } from '../constants/Layout';
import { useAppSelector } from '../hooks/useStore';
import type { BoardProfile } from '../model/types';
import type { ScreenProps } from '../navigation/routes';
import { selectBoards, selectIsLoaded } from '../reducers/selectors';
import { MainAction, TextAction } from '../components/Common/Actions';
import { Band } from '../components/Common/Band';
import { Footer } from '../components/Common/Footer';
import { Message } from '../components/Common/Message';
import { Page } from '../components/Common/Page';
import { BoardMenu } from '../components/BoardList/BoardMenu';
import { BoardRow } from '../components/BoardList/BoardRow';
import { LoadingPage } from '../components/BoardList/LoadingPage';

export function BoardsScreen({ navigation }: ScreenProps<'Boards'>) {
  const isLoaded = useAppSelector(selectIsLoaded);
  const boards = useAppSelector(selectBoards);
  const [menuBoard, setMenuBoard] = useState<BoardProfile | null>(null);
  const addBoard = <MainAction label="Add board" onPress={() => navigation.navigate('Scan', {})} />;

  if (!isLoaded) return <LoadingPage />;
  if (boards.length === 0) {
    return (
      <Page>
        <Message
          icon="chip"
          title="No boards yet"
          text="Upload the sketch to your Arduino, wire its Bluetooth module, then add it here."
        >
          {addBoard}
          <TextAction label="Get the sketch" onPress={() => navigation.navigate('SketchHelp')} />
        </Message>
      </Page>
    );
  }
  return (
    <View style={Surfaces.fill}>
      <Band>{`Saved boards: ${boards.length}`}</Band>
      <FlatList
        data={boards}
        windowSize={3}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BoardRow board={item} onMenu={setMenuBoard} />}
      />
      <Footer>{addBoard}</Footer>
      {menuBoard && <BoardMenu board={menuBoard} onClose={() => setMenuBoard(null)} />}
    </View>
  );
}
