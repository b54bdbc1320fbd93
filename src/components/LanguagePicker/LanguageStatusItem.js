import {useDispatch, useSelector} from 'react-redux';
import {StatusItem} from 'components/Editor/StatusItem';
import {getLanguageById} from 'languages/languages';
import {commandRequested} from 'store/commands/commandsActions';
import {
  selectActiveLanguageId,
  selectIsActiveFileEditable,
} from 'store/tabs/tabsSelectors';

export const LanguageStatusItem = () => {
  const dispatch = useDispatch();
  const languageId = useSelector(selectActiveLanguageId);
  const isEditable = useSelector(selectIsActiveFileEditable);
  const openPicker = () => dispatch(commandRequested('chooseLanguage'));

  return (
    <StatusItem
      label={getLanguageById(languageId).name}
      onPress={isEditable ? openPicker : null}
    />
  );
};
