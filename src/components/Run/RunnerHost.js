import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {PageView} from 'common/PageView/PageView';
import {useServices} from 'hooks/useServices';
import {selectIsEngineNeeded} from 'store/run/runSelectors';
import {useStyles} from './styles';

const loadRunnerPage = () => import('webviews/generated/runnerPage');

/** The hidden WebView of the run engine. It mounts at the first run, and stays. */
export const RunnerHost = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {runnerPage} = useServices();

  return (
    useSelector(selectIsEngineNeeded) && (
      <View aria-hidden style={styles.engine}>
        <PageView
          label={t('run.engine')}
          loadPage={loadRunnerPage}
          connection={runnerPage}
        />
      </View>
    )
  );
};
