import { SKETCH_TEXT } from '../../assets/carried';
import { useCopy } from '../../hooks/useCopy';
import { MainAction } from '../Common/Actions';
import { Text } from '../Common/Text';

export function TakeSketch() {
  const copy = useCopy();
  return (
    <>
      <Text>Send it to your computer, and paste it over a new sketch in the Arduino IDE.</Text>
      <MainAction label="Copy the sketch" onPress={() => copy(SKETCH_TEXT)} />
    </>
  );
}
