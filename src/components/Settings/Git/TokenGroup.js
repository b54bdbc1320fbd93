import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from 'common/Button/IconButton';
import {Icon} from 'common/Icon/Icon';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {TokenDialog} from 'components/Git/Forms/TokenDialog';
import {useOverlayState} from 'hooks/useOverlayState';
import {useServices} from 'hooks/useServices';
import {useStyles} from './styles';

export const TokenGroup = ({initialTokens}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {gitSettings, prompts} = useServices();
  const [tokens, setTokens] = useState(initialTokens);
  const dialog = useOverlayState();
  const showError = error => prompts.showError(error);
  const reloadTokens = () =>
    gitSettings.listTokens().then(setTokens, showError);

  const removeToken = async host => {
    const isConfirmed = await prompts.confirm({
      title: t('git.tokens.removeTitle', {host}),
      message: t('git.tokens.removeMessage'),
      label: t('git.tokens.remove'),
    });
    if (isConfirmed) {
      await gitSettings.removeToken(host).then(reloadTokens, showError);
    }
  };
  const finishEditing = () => {
    dialog.close();
    reloadTokens();
  };

  return (
    <>
      <ListGroup title={t('git.tokens.title')} footer={t('git.tokens.footer')}>
        {tokens.map(({host, username, maskedToken}) => (
          <View key={host} style={styles.tokenRow}>
            <ListRow
              title={host}
              subtitle={[username, maskedToken].filter(Boolean).join(' · ')}
              leading={<Icon name="key-outline" />}
              style={styles.tokenButton}
              onPress={() => dialog.open({host, username})}
            />
            <IconButton
              icon="trash-can-outline"
              label={t('git.tokens.removeLabel', {host})}
              onPress={() => removeToken(host)}
            />
          </View>
        ))}
        <ListRow
          title={t('git.tokens.add')}
          titleColor="accentText"
          leading={<Icon name="plus" color="accentText" />}
          onPress={() => dialog.open({})}
        />
      </ListGroup>
      <TokenDialog
        key={dialog.key}
        {...dialog.subject}
        isVisible={dialog.isVisible}
        onSubmit={finishEditing}
        onClose={dialog.close}
      />
    </>
  );
};
