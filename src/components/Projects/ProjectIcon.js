import {IconTile} from 'common/Icon/IconTile';
import {getLanguageById} from 'languages/languages';
import {useTheme} from 'theme/useTheme';

export const ProjectIcon = ({languageId, size}) => {
  const {colors} = useTheme();
  if (!languageId) {
    return <IconTile name="folder-outline" size={size} />;
  }
  const {icon, color} = getLanguageById(languageId);
  return <IconTile name={icon} color={colors.syntax[color]} size={size} />;
};
