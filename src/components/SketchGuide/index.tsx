import { Page } from '../Common/Page';
import { Section } from '../Common/Section';
import { FoldedTopic } from './FoldedTopic';
import { Points } from './Points';
import { SketchLocation } from './SketchLocation';
import { TakeSketch } from './TakeSketch';
import { ADVICE, CLEARING, NEEDS, OTHER_MODULES, STEPS, type Topic } from './topics';
import { WiringDrawing } from './WiringDrawing';

const sectionOf = (topic: Topic) => (
  <Section key={topic.title} title={topic.title}>
    <Points topic={topic} />
  </Section>
);

/** The one topic that a locked-out owner needs, with nothing to scroll past. */
export const ClearingGuide = () => <Page>{sectionOf(CLEARING)}</Page>;

export function SketchGuide() {
  return (
    <Page top={<WiringDrawing />}>
      {sectionOf(NEEDS)}
      <Section title="Get the sketch">
        <TakeSketch />
        <SketchLocation />
      </Section>
      {STEPS.map(sectionOf)}
      <Section title="Other modules">
        {OTHER_MODULES.map((topic) => (
          <FoldedTopic key={topic.title} topic={topic} />
        ))}
      </Section>
      {ADVICE.map(sectionOf)}
    </Page>
  );
}
