import {useTranslation} from 'react-i18next';
import {Platform, ScrollView} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Dialog} from 'common/Dialog/Dialog';
import {PlainTextInput} from 'common/TextField/PlainTextInput';
import {useStyles} from './styles';

const DIALOG_WIDTH = 680;

export const SelectTextSheet = ({text, ...overlayProps}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const title = t('terminal.selectText');

  // On iOS, selectable Text copies only a whole paragraph. On Android, a read-only field selects nothing.
  return (
    <Dialog title={title} width={DIALOG_WIDTH} isFullHeight {...overlayProps}>
      {Platform.OS === 'ios' ? (
        <PlainTextInput
          label={title}
          variant="code"
          multiline
          readOnly
          value={text}
          style={[styles.fill, styles.selectableText]}
        />
      ) : (
        <ScrollView>
          <AppText variant="code" selectable style={styles.selectableText}>
            {text}
          </AppText>
        </ScrollView>
      )}
    </Dialog>
  );
};
