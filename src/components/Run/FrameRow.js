import {useTranslation} from 'react-i18next';
import {AppText} from 'common/AppText/AppText';
import {useLayout} from 'hooks/useLayout';
import {formatLocation} from './formatLocation';
import {LocationLink} from './LocationLink';
import {useStyles} from './styles';

/** One call of a stack. */
export const FrameRow = ({frame}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isLargeText} = useLayout();
  const name = frame.functionName ?? t('run.anonymous');
  const location = formatLocation(frame);

  return (
    <LocationLink
      location={frame}
      label={`${name} ${location}`}
      style={isLargeText ? styles.stackedFrameRow : styles.frameRow}>
      <AppText
        variant="code"
        numberOfLines={1}
        style={!isLargeText && styles.fill}>
        {name}
      </AppText>
      <AppText
        variant="code"
        color="info"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.shrink}>
        {location}
      </AppText>
    </LocationLink>
  );
};
