import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Space, Surfaces } from '../../constants/Layout';
import { Page } from '../Common/Page';
import { Section } from '../Common/Section';
import { Words } from '../Common/Words';
import { SketchLocation } from './SketchLocation';
import { TOPICS } from './topics';

export function SketchGuide() {
  return (
    <Page>
      <SketchLocation />
      {TOPICS.map(({ title, isOrdered, points }) => (
        <Section key={title} title={title}>
          {points.map((point, index) => (
            <View key={point} style={styles.point}>
              <Words kind="strong" color={Colors.control}>
                {isOrdered ? index + 1 : '•'}
              </Words>
              <Words style={Surfaces.fill}>{point}</Words>
            </View>
          ))}
        </Section>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: Space.medium },
});
