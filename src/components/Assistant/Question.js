import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {formatAttachment} from './formatAttachment';
import {Notice} from './Notice';
import {useStyles} from './styles';

export const Question = memo(({message}) => {
  const {text, contextPath, attachment, omittedCount} = message;
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.question}>
      <View style={styles.bubble}>
        <AppText selectable>{text}</AppText>
        {attachment && (
          <Notice icon="paperclip">
            {formatAttachment({...attachment, path: contextPath})}
          </Notice>
        )}
      </View>
      {attachment?.isCut && <Notice>{t('assistant.contextCut')}</Notice>}
      {omittedCount > 0 && (
        <Notice>{t('assistant.omitted', {count: omittedCount})}</Notice>
      )}
    </View>
  );
});
