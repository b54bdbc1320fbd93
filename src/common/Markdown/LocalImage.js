import {useCallback} from 'react';
import {Image, View} from 'react-native';
import {Chip} from 'common/Chip/Chip';
import {useAsyncValue} from 'hooks/useAsyncValue';
import {decodeLink} from 'services/markdown/parseMarkdown';
import {useStyles} from './styles';

/** An image at its natural size, up to the available width, or its `label` if it cannot be loaded. */
export const LocalImage = ({path, label, loadImage}) => {
  const styles = useStyles();
  const {value: image, isLoading} = useAsyncValue(
    useCallback(async () => loadImage(decodeLink(path)), [path, loadImage]),
  );

  if (!image) {
    return (
      <Chip
        icon={isLoading ? 'image-outline' : 'image-off-outline'}
        label={label}
        style={styles.imageLabel}
      />
    );
  }
  const {uri, width, height} = image;
  return (
    <View
      style={[
        styles.imageFrame,
        {maxWidth: width, aspectRatio: width / height},
      ]}>
      <Image
        accessible
        aria-label={label}
        source={{uri}}
        resizeMode="contain"
        style={styles.image}
      />
    </View>
  );
};
