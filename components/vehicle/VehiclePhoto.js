import { Image as CachedImage } from 'expo-image';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import placeholder from '../../assets/vehicle-placeholder.png';
import { useColors } from '../../context/AppearanceContext';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { radii } from '../../theme';

/** The drawing shows until the photo has loaded, so it stays when the photo is neither cached nor reachable. */
export function VehiclePhoto({ photoUrl, size = 52 }) {
  const colors = useColors();
  const uri = usePhotoUri(photoUrl);
  const [loadedUri, setLoadedUri] = useState(undefined);
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, backgroundColor: colors.tints.primary }]}
    >
      {loadedUri !== uri && <Image source={placeholder} style={styles.drawing} />}
      {uri && (
        <CachedImage
          source={uri}
          // A list reuses its rows for other vehicles, which must not inherit this photo.
          recyclingKey={uri}
          alt=""
          cachePolicy="disk"
          contentFit="contain"
          onLoad={() => setLoadedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', borderRadius: radii.field, justifyContent: 'center', overflow: 'hidden' },
  drawing: { height: '68%', width: '68%' },
});
