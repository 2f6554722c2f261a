import { Page } from '../components/Common/Page';
import { CLEARING } from '../components/SketchGuide/topics';
import { TopicSection } from '../components/SketchGuide/TopicSection';

/** The one topic that a locked-out owner needs, with nothing to scroll past. */
export function ClearBoardScreen() {
  return (
    <Page>
      <TopicSection topic={CLEARING} />
    </Page>
  );
}
