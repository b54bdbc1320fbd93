import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {IconButton} from 'common/Button/IconButton';
import {Chip} from 'common/Chip/Chip';
import {getEventAnchor, Touchable} from 'common/Touchable/Touchable';
import {SyncChip} from 'components/Cloud/SyncChip';
import {useLayout} from 'hooks/useLayout';
import {formatRelativeTime} from 'localization/formatters';
import {getErrorMessage} from 'localization/i18n';
import {projectOpenRequested} from 'store/projects/projectsSlice';
import {ProjectIcon} from './ProjectIcon';
import {useStyles} from './styles';

export const ProjectCard = ({project, onOpenMenu}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {isCompact} = useLayout();
  const {id, name, branch, languageId, lastOpenedAt, readError} = project;
  const openedText = lastOpenedAt
    ? t('projects.opened', {time: formatRelativeTime(lastOpenedAt)})
    : t('projects.neverOpened');
  const branchText = branch ?? t('projects.noRepository');

  return (
    <View style={styles.cardFrame}>
      <Touchable
        label={name}
        accessibilityHint={`${openedText}, ${branchText}`}
        style={[styles.card, isCompact && styles.compactCard]}
        onPress={() => dispatch(projectOpenRequested({projectId: id}))}
        onOpenMenu={onOpenMenu}>
        <ProjectIcon languageId={languageId} />
        <View style={[styles.cardText, isCompact && styles.compactCardText]}>
          <AppText variant="heading" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </AppText>
          <AppText variant="label" color={readError ? 'danger' : 'textMuted'}>
            {readError ? getErrorMessage(readError) : openedText}
          </AppText>
          <View style={styles.chips}>
            {!readError && (
              <Chip icon={branch && 'source-branch'} label={branchText} />
            )}
            <SyncChip project={project} />
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        label={t('projects.actionsFor', {name})}
        style={styles.cardMenuButton}
        onPress={event => onOpenMenu(getEventAnchor(event))}
      />
    </View>
  );
};
