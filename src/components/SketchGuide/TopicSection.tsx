import { Section } from '../Common/Section';
import { Points } from './Points';
import type { Topic } from './topics';

export function TopicSection({ topic }: { topic: Topic }) {
  return (
    <Section title={topic.title}>
      <Points topic={topic} />
    </Section>
  );
}
