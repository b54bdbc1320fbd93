import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {getErrorMessage} from 'localization/i18n';
import {FrameRow} from '../FrameRow';
import {useStyles} from '../styles';

const MAX_FRAME_COUNT = 10;

/** Why the run failed, and the calls that led there. */
export const FailureCard = ({failure}) => {
  const styles = useStyles();
  const frames = failure.frames.slice(0, MAX_FRAME_COUNT);

  return (
    <View role="alert" style={styles.failure}>
      <View style={styles.failureHeading}>
        <Icon
          name="alert-circle-outline"
          size={16}
          color="danger"
          style={styles.levelIcon}
        />
        <AppText selectable variant="code" color="danger" style={styles.fill}>
          {getErrorMessage(failure)}
        </AppText>
      </View>
      {frames.length > 0 && (
        <View style={styles.failureFrames}>
          {frames.map((frame, index) => (
            <FrameRow key={index} frame={frame} />
          ))}
        </View>
      )}
    </View>
  );
};
