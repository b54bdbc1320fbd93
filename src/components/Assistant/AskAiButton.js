import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {assistantActionRequested} from 'store/assistant/assistantSlice';
import {selectActivePath} from 'store/tabs/tabsSelectors';
import {MAX_BAR_FONT_SCALE} from 'theme/tokens';

/** Asks the assistant about a `problem` in the active file. */
export const AskAiButton = ({problem: {line, message}}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const path = useSelector(selectActivePath);

  return (
    <Button
      variant="plain"
      icon="creation"
      label={t('assistant.askAi')}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      onPress={() =>
        dispatch(
          assistantActionRequested({
            action: 'problem',
            problem: {path, line, message},
          }),
        )
      }
    />
  );
};
