import { Page } from '../components/Common/Page';
import { Section } from '../components/Common/Section';
import { FoldedTopic } from '../components/SketchGuide/FoldedTopic';
import { SketchLocation } from '../components/SketchGuide/SketchLocation';
import { TakeSketch } from '../components/SketchGuide/TakeSketch';
import { ADVICE, NEEDS, OTHER_MODULES, STEPS } from '../components/SketchGuide/topics';
import { TopicSection } from '../components/SketchGuide/TopicSection';
import { WiringDrawing } from '../components/SketchGuide/WiringDrawing';

export function SketchHelpScreen() {
  return (
    <Page top={<WiringDrawing />}>
      <TopicSection topic={NEEDS} />
      <Section title="Get the sketch">
        <TakeSketch />
        <SketchLocation />
      </Section>
      {STEPS.map((topic) => (
        <TopicSection key={topic.title} topic={topic} />
      ))}
      <Section title="Other modules">
        {OTHER_MODULES.map((topic) => (
          <FoldedTopic key={topic.title} topic={topic} />
        ))}
      </Section>
      {ADVICE.map((topic) => (
        <TopicSection key={topic.title} topic={topic} />
      ))}
    </Page>
  );
}
