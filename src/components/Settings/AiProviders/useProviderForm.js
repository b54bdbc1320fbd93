import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useServices} from 'hooks/useServices';
import {getConnectionErrors} from 'services/ai/connectionRules';
import {accountsInvalidated} from 'store/assistant/assistantSlice';
import {serializeError} from 'utils/AppError';

/**
 * The state and actions of one provider's form. The typed key goes from here
 * to the keychain, never through Redux. `outcome` is null, or the `status`
 * ("testing", "works" or "failed") of the last request, with its `error`.
 */
export function useProviderForm({provider, account, onClose}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {loadAssistant, prompts} = useServices();
  const savedAddress =
    account && account.baseUrl !== provider.baseUrl ? account.baseUrl : '';
  const [form, setForm] = useState({apiKey: '', address: savedAddress});
  const [outcome, setOutcome] = useState(null);
  const testControllerRef = useRef(null);
  const {name} = provider;

  // A test of earlier input says nothing about the current input.
  useEffect(() => () => testControllerRef.current?.abort(), [form]);

  const changeField = (fieldName, value) => {
    setForm({...form, [fieldName]: value});
    setOutcome(null);
  };

  const runRequest = async request => {
    try {
      await request((await loadAssistant()).accounts);
    } catch (error) {
      if (error.code !== 'CANCELLED') {
        setOutcome({status: 'failed', error: serializeError(error)});
      }
    }
  };

  const closeForm = () => {
    testControllerRef.current?.abort();
    onClose();
  };

  const finishChange = message => {
    dispatch(accountsInvalidated());
    closeForm();
    prompts.showToast(message);
  };

  const testKey = () => {
    testControllerRef.current = new AbortController();
    const {signal} = testControllerRef.current;
    setOutcome({status: 'testing'});
    return runRequest(async accounts => {
      await accounts.testAccount(provider.id, form, {signal});
      setOutcome({status: 'works'});
    });
  };

  const saveKey = () =>
    runRequest(async accounts => {
      await accounts.saveAccount(provider.id, form);
      finishChange(t('assistant.providers.saved', {name}));
    });

  const askUser = action =>
    prompts.confirm({
      title: t(`assistant.providers.${action}Title`, {name}),
      message: t(`assistant.providers.${action}Message`, {name}),
      label: t(`assistant.providers.${action}`),
    });

  const removeKey = () =>
    runRequest(async accounts => {
      if (await askUser('remove')) {
        await accounts.removeAccount(provider.id);
        finishChange(t('assistant.providers.removed'));
      }
    });

  const isChanged = form.apiKey !== '' || form.address !== savedAddress;
  const cancelForm = async () => {
    if (!isChanged || (await askUser('discard'))) {
      closeForm();
    }
  };

  const errorCodes = getConnectionErrors(provider, form, account?.baseUrl);
  return {
    form,
    errorCodes,
    isChanged,
    outcome,
    changeField,
    testKey,
    saveKey,
    removeKey,
    cancelForm,
  };
}
