import { useIsFocused } from '@react-navigation/native';
import { Image, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { scrimImage } from '../../theme/images';

/** Keeps the status bar legible over a picture that reaches the top of the screen. */
export function StatusBarScrim() {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View pointerEvents="none" style={[styles.scrim, { height: insets.top * 2 }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Image source={scrimImage} resizeMode="stretch" style={styles.gradient} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  gradient: { width: '100%', height: '100%', transform: [{ scaleY: -1 }] },
});
