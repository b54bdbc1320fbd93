import {useTranslation} from 'react-i18next';
import {AppText} from 'common/AppText/AppText';
import {useStyles} from '../styles';

const STATUS_COLORS = {
  added: 'success',
  untracked: 'success',
  modified: 'warning',
  deleted: 'danger',
  conflicted: 'danger',
};

export const StatusLetter = ({status}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <AppText
      aria-label={t(`git.statuses.${status}`)}
      variant="code"
      weight="codeBold"
      color={STATUS_COLORS[status]}
      style={styles.statusLetter}>
      {t(`git.statusLetters.${status}`)}
    </AppText>
  );
};
