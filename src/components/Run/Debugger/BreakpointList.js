import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/Button/IconButton';
import {useServices} from 'hooks/useServices';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {selectBreakpoints} from 'store/run/runSelectors';
import {Hint} from '../Hint';
import {LocationLink} from '../LocationLink';
import {useStyles} from '../styles';

const BreakpointRow = ({breakpoint, onToggle, onRemove}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {path, line, enabled} = breakpoint;
  const location = `${path}:${line}`;

  return (
    <View style={styles.breakpointRow}>
      <IconButton
        role="checkbox"
        aria-checked={enabled}
        label={t('run.enableBreakpoint', {location})}
        icon={enabled ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={20}
        color={enabled ? 'accent' : 'textMuted'}
        onPress={onToggle}
      />
      <LocationLink
        location={breakpoint}
        label={location}
        style={styles.breakpointLocation}>
        <AppText
          variant="code"
          color={enabled ? 'text' : 'textMuted'}
          numberOfLines={1}
          ellipsizeMode="head">
          {location}
        </AppText>
      </LocationLink>
      <IconButton
        icon="close"
        size={18}
        label={t('run.removeBreakpoint', {location})}
        onPress={onRemove}
      />
    </View>
  );
};

export const BreakpointList = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {breakpoints: service, prompts} = useServices();
  const projectId = useSelector(selectOpenProjectId);
  const breakpoints = useSelector(selectBreakpoints);
  const showError = error => prompts.showError(error);

  if (breakpoints.length === 0) {
    return <Hint text={t('run.noBreakpoints')} />;
  }
  return (
    <ScrollView>
      {breakpoints.map(breakpoint => (
        <BreakpointRow
          key={breakpoint.id}
          breakpoint={breakpoint}
          onToggle={() =>
            service
              .setEnabled(projectId, breakpoint.id, !breakpoint.enabled)
              .catch(showError)
          }
          onRemove={() =>
            service.toggleBreakpoint(projectId, breakpoint).catch(showError)
          }
        />
      ))}
      {breakpoints.length > 1 && (
        <Button
          variant="plain"
          label={t('run.removeAllBreakpoints')}
          style={styles.removeAllButton}
          onPress={() =>
            service.removeAllBreakpoints(projectId).catch(showError)
          }
        />
      )}
    </ScrollView>
  );
};
