import {Fragment, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {selectIsRunPaused, selectLatestPause} from 'store/run/runSelectors';
import {Hint} from '../Hint';
import {useStyles} from '../styles';
import {ExpressionField} from './ExpressionField';
import {VariableTree} from './VariableTree';

/** The last evaluated expression, and the paused frame's variables by scope. */
export const VariablesView = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef(null);
  const {id: pauseId, scopes = []} = useSelector(selectLatestPause) ?? {};
  const isPaused = useSelector(selectIsRunPaused);
  const [result, setResult] = useState(null);
  const hasResult = result !== null && result.pauseId === pauseId;

  const showResult = evaluation => {
    setResult({...evaluation, pauseId});
    scrollRef.current?.scrollTo({y: 0, animated: false});
  };

  return (
    <>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, !isPaused && styles.outdated]}>
        {hasResult && (
          <VariableTree variable={result.variable} isError={result.isError} />
        )}
        {scopes.length === 0 && <Hint text={t('run.noVariables')} />}
        {scopes.map(({kind, variables}) => (
          <Fragment key={kind}>
            {(kind !== 'local' || hasResult) && (
              <AppText
                variant="caption"
                color="textMuted"
                style={styles.scopeTitle}>
                {t(`run.scopes.${kind}`)}
              </AppText>
            )}
            {variables.map(variable => (
              <VariableTree key={variable.name} variable={variable} />
            ))}
          </Fragment>
        ))}
      </ScrollView>
      <ExpressionField onResult={showResult} />
    </>
  );
};
