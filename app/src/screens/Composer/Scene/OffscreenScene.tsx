import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { sceneToShow } from '../../../services/device/capture';
import { SceneView } from './SceneView';

/** Lays out the scene that is being drawn, beside the screen, so that it can be captured. */
export function OffscreenScene() {
  const request = useSyncExternalStore(sceneToShow.listen, sceneToShow.get);
  return (
    request && (
      <View key={request.number} style={styles.offscreen} aria-hidden>
        <SceneView {...request} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0, left: -5000 },
});
