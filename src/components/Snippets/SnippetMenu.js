import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ActionMenu} from 'common/ActionMenu/ActionMenu';
import {getLanguageById} from 'languages/languages';
import {MAX_TITLE_LENGTH} from 'services/snippets/snippetRules';
import {
  snippetDeleteRequested,
  snippetInsertRequested,
} from 'store/snippets/snippetsSlice';

export const SnippetMenu = ({snippet, onEdit, ...menuProps}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {title, prefix, language, body, builtIn} = snippet;
  const copyTitle = t('snippets.copyTitle', {title}).slice(0, MAX_TITLE_LENGTH);

  const items = [
    {
      label: t('snippets.insert'),
      icon: 'keyboard-tab',
      onPress: () => dispatch(snippetInsertRequested(snippet)),
    },
    !builtIn && {
      label: t('snippets.edit'),
      icon: 'pencil-outline',
      onPress: () => onEdit(snippet),
    },
    {
      label: t('snippets.duplicate'),
      icon: 'content-duplicate',
      onPress: () => onEdit({title: copyTitle, prefix, language, body}),
    },
    !builtIn && {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      startsGroup: true,
      onPress: () => dispatch(snippetDeleteRequested(snippet)),
    },
  ];

  return (
    <ActionMenu
      title={title}
      subtitle={getLanguageById(language).name}
      items={items}
      {...menuProps}
    />
  );
};
