import { RADIUS, SPACE } from '@lcs/client/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

const SIZE = 216;

/** Black on white in both themes, as scanners need it. */
export function QrCard({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <QRCode value={value} size={SIZE} quietZone={SPACE.gutter} />
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: RADIUS.card, overflow: 'hidden' },
});
