import { SKETCH_TEXT } from '../../assets/carried';
import { SKETCH_FILE } from '../../constants/Sketch';
import { MainAction } from '../Common/Actions';
import { Text } from '../Common/Text';

function download() {
  // Some browsers add .txt to the name of a text/plain file.
  const href = `data:application/octet-stream,${encodeURIComponent(SKETCH_TEXT)}`;
  Object.assign(document.createElement('a'), { href, download: SKETCH_FILE }).click();
}

export function TakeSketch() {
  return (
    <>
      <Text>It is one file, {SKETCH_FILE}. Open it in the Arduino IDE, and let that make its folder.</Text>
      <MainAction label="Download the sketch" onPress={download} />
    </>
  );
}
