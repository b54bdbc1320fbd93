import {useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {selectOpenProject} from 'store/projects/projectsSelectors';
import {getBaseName} from 'utils/paths';

export const PROMPT_SYMBOL = '❯';

/** The name of `directory`, which for the root is the project's name. */
export const DirectoryName = ({directory, ...textProps}) => {
  const projectName = useSelector(state => selectOpenProject(state)?.name);
  return (
    <AppText variant="code" color="accentText" {...textProps}>
      {getBaseName(directory) || projectName}
    </AppText>
  );
};
