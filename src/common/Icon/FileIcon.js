import {getLanguageForFile} from 'languages/languages';
import {useTheme} from 'theme/useTheme';
import {Icon} from './Icon';

export const FileIcon = ({
  path,
  isDirectory = false,
  isExpanded = false,
  size = 20,
}) => {
  const {colors} = useTheme();
  if (isDirectory) {
    return <Icon name={isExpanded ? 'folder-open' : 'folder'} size={size} />;
  }
  const {icon, color} = getLanguageForFile(path);
  return <Icon name={icon} size={size} color={colors.syntax[color]} />;
};
