import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { usePhotoSource, type PhotoRef } from '@/hooks/media.hooks';
import { themedStyles } from '@/hooks/theme.hooks';

interface PhotoProps extends PhotoRef, Pick<ImageProps, 'style' | 'contentFit'> {
  label: string;
  /** The small copy, at the size of a row's icon. */
  thumbnail?: boolean;
}

export function Photo({ localFile, fileKey, label, thumbnail, style, contentFit }: PhotoProps) {
  const styles = useStyles();
  const source = usePhotoSource({ localFile, fileKey }, thumbnail ? 'thumbnail' : undefined);
  return (
    <View style={[styles.frame, thumbnail && styles.thumbnail, style]}>
      {/* Shows until the picture covers it, which offline it may not. */}
      <Icon name="image" size={thumbnail ? 18 : 32} />
      <Image
        source={source}
        accessibilityLabel={label}
        recyclingKey={localFile ?? fileKey}
        // Nothing on disk, where it would outlast signing out.
        cachePolicy="memory"
        contentFit={contentFit}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  thumbnail: { width: 40, height: 40, borderRadius: RADIUS.control, backgroundColor: colors.well },
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
}));
