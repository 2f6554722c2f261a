import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Surfaces } from '../../constants/Layout';
import { PROBLEMS } from '../../constants/Wording';
import type { Chooser, ChooserProblem, Sighting } from '../../services/transport/types';
import { MainAction, TextAction } from '../Common/Actions';
import { DockedCallout } from '../Common/Callout';
import { Message } from '../Common/Message';
import { Page } from '../Common/Page';

interface Props {
  chooser: Chooser;
  onPick(sighting: Sighting): void;
}

export function ChooserPage({ chooser, onPick }: Props) {
  const navigation = useNavigation();
  const [problem, setProblem] = useState<ChooserProblem | null>(null);
  const choose = async (findsAll: boolean) => {
    setProblem(null);
    const outcome = await chooser.choose(findsAll);
    if (typeof outcome === 'string') setProblem(outcome);
    else if (navigation.isFocused()) onPick(outcome);
  };
  return (
    <View style={Surfaces.fill}>
      <Page>
        <Message
          icon="bluetooth"
          title="Find your module"
          text="The browser lists the modules nearby, and lets this page use the one that you pick. An HM-10 is named HMSoft."
        >
          <MainAction label="Choose module" onPress={() => choose(false)} />
          <TextAction label="Show all devices" onPress={() => choose(true)} />
        </Message>
      </Page>
      {problem && (
        <DockedCallout
          {...PROBLEMS[problem]}
          actions={[{ label: 'Sketch Help', onPress: () => navigation.navigate('SketchHelp') }]}
        />
      )}
    </View>
  );
}
