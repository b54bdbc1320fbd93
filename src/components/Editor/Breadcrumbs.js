import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {selectOpenProject} from 'store/projects/projectsSelectors';
import {selectActivePath} from 'store/tabs/tabsSelectors';
import {MAX_BAR_FONT_SCALE} from 'theme/tokens';
import {getBaseName, getParentPath} from 'utils/paths';
import {useStyles} from './styles';

const MIN_LOCATION_WIDTH = 180;

const Crumb = props => (
  <AppText
    variant="label"
    color="textMuted"
    numberOfLines={1}
    ellipsizeMode="middle"
    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    {...props}
  />
);

/** "project / path / file". The location shrinks, or is left out; the file name stays. */
export const Breadcrumbs = () => {
  const styles = useStyles();
  const projectName = useSelector(state => selectOpenProject(state)?.name);
  const path = useSelector(selectActivePath);
  const [width, setWidth] = useState(Infinity);
  if (!path) {
    return (
      <Crumb color="text" weight="semiBold" style={styles.projectCrumb}>
        {projectName}
      </Crumb>
    );
  }

  const location = [projectName, getParentPath(path)].filter(Boolean).join('/');
  return (
    <View
      style={styles.breadcrumbs}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width >= MIN_LOCATION_WIDTH && (
        <View style={styles.locationCrumbs}>
          <Crumb style={styles.projectCrumb}>
            {location.replaceAll('/', ' / ')}
          </Crumb>
          <Crumb style={styles.crumbSeparator}>/</Crumb>
        </View>
      )}
      <Crumb color="text" weight="semiBold" style={styles.fileCrumb}>
        {getBaseName(path)}
      </Crumb>
    </View>
  );
};
