import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {ToggleChip} from 'common/Chip/Chip';
import {Dialog} from 'common/Dialog/Dialog';
import {Icon} from 'common/Icon/Icon';
import {ListRow} from 'common/List/ListRow';
import {SearchField} from 'common/TextField/SearchField';
import {useServices} from 'hooks/useServices';
import {
  selectAccounts,
  selectActiveAccount,
} from 'store/assistant/assistantSelectors';
import {accountsInvalidated, modelChosen} from 'store/assistant/assistantSlice';
import {serializeError} from 'utils/AppError';
import {includesAllWords} from 'utils/searchWords';
import {RequestError} from './RequestError';
import {useStyles} from './styles';
import {useOpenProviderSettings} from './useOpenProviderSettings';

/** Returns the models that contain every word of `query`, then `query` itself if it is a new id. */
function getModelRows(account, query) {
  const models = [...new Set([account.model, ...account.models])];
  const rows = models
    .filter(model => includesAllWords(model, query))
    .map(model => ({model, isTyped: false}));
  return query === '' || models.includes(query)
    ? rows
    : [...rows, {model: query, isTyped: true}];
}

function useModelRefresh(providerId) {
  const services = useServices();
  const dispatch = useDispatch();
  const [refresh, setRefresh] = useState({});

  const refreshModels = async () => {
    setRefresh({providerId, isBusy: true});
    try {
      const {accounts} = await services.loadAssistant();
      await accounts.refreshModels(providerId);
      dispatch(accountsInvalidated());
      setRefresh({});
    } catch (error) {
      setRefresh({providerId, error: serializeError(error)});
    }
  };
  return {...(refresh.providerId === providerId && refresh), refreshModels};
}

export const ModelPicker = ({isVisible, onClose}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const openSettings = useOpenProviderSettings();
  const accounts = useSelector(selectAccounts);
  const account = useSelector(selectActiveAccount);
  const [query, setQuery] = useState('');
  const {isBusy, error, refreshModels} = useModelRefresh(account.providerId);

  const chooseModel = model => {
    dispatch(modelChosen({providerId: account.providerId, model}));
    onClose();
  };
  const manageProviders = () => {
    onClose();
    openSettings();
  };
  const renderRow = ({item: {model, isTyped}}) => (
    <ListRow
      role="radio"
      aria-checked={model === account.model}
      title={isTyped ? t('assistant.useModel', {model}) : model}
      titleColor={isTyped ? 'accentText' : 'text'}
      trailing={
        model === account.model && <Icon name="check" color="accentText" />
      }
      style={styles.dialogRow}
      onPress={() => chooseModel(model)}
    />
  );

  return (
    <Dialog
      isFullHeight
      title={t('assistant.chooseModel')}
      isVisible={isVisible}
      onClose={onClose}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={styles.chipScroller}
        contentContainerStyle={[styles.chipRow, styles.dialogInset]}>
        {accounts.map(({providerId, name, model}) => (
          <ToggleChip
            key={providerId}
            role="radio"
            label={name}
            isChecked={providerId === account.providerId}
            onPress={() => dispatch(modelChosen({providerId, model}))}
          />
        ))}
      </ScrollView>
      <View style={[styles.dialogInset, styles.pickerSearch]}>
        <SearchField
          label={t('assistant.searchModels')}
          value={query}
          onChangeText={setQuery}
        />
        {error && <RequestError error={error} />}
      </View>
      <FlatList
        data={getModelRows(account, query.trim())}
        keyExtractor={row => row.model}
        renderItem={renderRow}
        keyboardShouldPersistTaps="always"
      />
      <View style={[styles.dialogInset, styles.pickerFooter]}>
        <Button
          icon="refresh"
          label={t('assistant.refreshModels')}
          isBusy={isBusy}
          style={styles.growing}
          onPress={refreshModels}
        />
        <Button
          icon="key-outline"
          label={t('assistant.manageProviders')}
          style={styles.growing}
          onPress={manageProviders}
        />
      </View>
    </Dialog>
  );
};
