import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { WIRING_SVG } from '../../assets/carried';
import { Colors } from '../../constants/Colors';
import { Space } from '../../constants/Layout';

const DESCRIPTION = 'An Uno wired to an HM-10: pin 1 to RXD, pin 0 to TXD, GND to GND and 5V to VCC';

export function WiringDrawing() {
  return (
    <View style={styles.band}>
      <View accessible role="img" aria-label={DESCRIPTION} style={styles.drawing}>
        <SvgXml xml={WIRING_SVG} width="100%" height="100%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { alignItems: 'center', padding: Space.small, backgroundColor: Colors.ground },
  drawing: { width: '100%', maxWidth: 480, aspectRatio: 340 / 220 },
});
