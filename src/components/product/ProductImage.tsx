import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {useColors} from '../../context/appearance.context';
import {useChangeEffect} from '../../hooks/useChangeEffect';
import {useIsOnline} from '../../hooks/useIsOnline';
import {radius} from '../../theme/layout';
import {Icon} from '../ui/Icon';

interface ProductImageProps {
  url: string | null;
  size?: number;
}

export function ProductImage({url, size = 48}: ProductImageProps) {
  const colors = useColors();
  // Stores which URL failed, because FlashList reuses this component for other rows.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  useChangeEffect(useIsOnline(), () => setFailedUrl(null));
  const hasImage = url !== null && url !== failedUrl;
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: Math.min(radius.input, size * 0.3),
    borderColor: colors.border,
    backgroundColor: hasImage ? colors.imageBackground : colors.surfaceRaised,
  };

  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      {hasImage ? (
        <Image
          source={{uri: url}}
          resizeMode="contain"
          onError={() => setFailedUrl(url)}
          style={styles.image}
        />
      ) : (
        <Icon name="image-outline" size={size * 0.42} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    overflow: 'hidden',
  },
  image: {width: '90%', height: '90%'},
});
