import {AppText} from 'common/AppText/AppText';
import {useStyles} from './styles';

/** One muted sentence in place of an empty list. */
export const Hint = ({text}) => (
  <AppText variant="label" color="textMuted" style={useStyles().hint}>
    {text}
  </AppText>
);
