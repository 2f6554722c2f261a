import { SKETCH_TEXT } from '../../assets/carried';
import { useCopy } from '../../hooks/useCopy';
import { MainAction } from '../Common/Actions';
import { Words } from '../Common/Words';

export function TakeSketch() {
  const copy = useCopy();
  return (
    <>
      <Words>Send it to your computer, and paste it over a new sketch in the Arduino IDE.</Words>
      <MainAction label="Copy the sketch" onPress={() => copy(SKETCH_TEXT)} />
    </>
  );
}
