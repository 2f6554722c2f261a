import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { useCopy } from '../../hooks/useCopy';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTicks } from '../../hooks/useTicks';
import type { BoardProfile } from '../../model/types';
import { selectPhase } from '../../reducers/selectors';
import { getDiagnostics } from '../../store/controlActions';
import { MainAction } from '../Common/Actions';
import { Footer } from '../Common/Footer';
import { Page } from '../Common/Page';
import { Section } from '../Common/Section';
import { SettingSwitch } from '../Common/SettingSwitch';
import { Text } from '../Common/Text';
import { bugReport, factsOf, textOfLine } from './report';

const REFRESH_MS = 1000;

export function DiagnosticsPage({ board }: { board: BoardProfile }) {
  const copy = useCopy();
  const [withRoutine, setWithRoutine] = useState(false);
  const phase = useAppSelector((state) => selectPhase(state, board.id));
  const diagnostics = useAppDispatch()(getDiagnostics(board.id));
  useTicks(REFRESH_MS);
  const facts = factsOf(board, phase, diagnostics);
  const lines = diagnostics.log.lines(withRoutine).map(textOfLine);
  const report = () => bugReport(factsOf(board, phase, diagnostics), diagnostics.log.lines(withRoutine));
  return (
    <View style={Surfaces.fill}>
      <Page>
        <Section title="Link">
          {facts.map(([name, value]) => (
            <View key={name} accessible style={styles.fact}>
              <Text style={[styles.name, { color: Colors.muted }]}>{name}</Text>
              <Text style={styles.value}>{value}</Text>
            </View>
          ))}
        </Section>
        <Section title="Traffic">
          <SettingSwitch
            label="Show polls and heartbeats"
            hint="Newest first. > went to the board, and < came from it."
            value={withRoutine}
            onChange={setWithRoutine}
          />
          <Text testID="traffic" variant="code" style={[styles.terminal, { color: Colors.surface }]}>
            {lines.reverse().join('\n') || 'Nothing has been sent yet.'}
          </Text>
        </Section>
      </Page>
      <Footer>
        <MainAction label="Copy" onPress={() => copy(report())} />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: Space.medium },
  name: { flex: 2 },
  value: { flex: 3 },
  terminal: { backgroundColor: Colors.text, padding: Space.small, borderRadius: 8, fontSize: 12 },
});
