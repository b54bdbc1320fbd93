import {
  assistantOpened,
  draftChanged,
  draftSubmitted,
} from 'store/assistant/assistantSlice';
import {createStore} from 'store/createStore';
import {projectOpened} from 'store/projects/projectsSlice';
import {AI_TEST_KEYS} from '../../dev/aiTestKeys';
import {createPreviewAiClient} from '../../dev/createPreviewAiClient';
import {addCleanupTask} from '../cleanup';
import {createTestProject} from '../createTestProject';
import {waitUntil} from '../waitUntil';

async function openChat(project, activePath) {
  const {id: projectId, services, device} = project;
  const store = await createStore(services);
  addCleanupTask(() => store.stopSagas());
  const getState = () => store.getState().assistant;
  const waitForState = isExpected => waitUntil(() => isExpected(getState()));
  const waitForAnswer = (messageCount = 2) =>
    waitForState(
      ({messages, stream}) =>
        messages.length >= messageCount && stream === null,
    );
  const submitDraft = text => {
    store.dispatch(draftChanged(text));
    store.dispatch(draftSubmitted());
  };

  const tabPaths = activePath ? [activePath] : [];
  store.dispatch(
    projectOpened({projectId, expandedPaths: [], tabPaths, activePath}),
  );
  store.dispatch(assistantOpened());
  await waitForState(state => state.projectId === projectId);
  await waitUntil(() => !activePath || services.editor.activeDocument);

  return {
    store,
    services,
    device,
    dispatch: store.dispatch,
    getState,
    waitForState,
    waitForAnswer,
    submitDraft,
    askQuestion(text) {
      const messageCount = getState().messages.length + 2;
      submitDraft(text);
      return waitForAnswer(messageCount);
    },
    typeText(insert) {
      const textDocument = services.editor.activeDocument;
      addCleanupTask(() => services.documents.closeDocument(textDocument));
      return services.editor.applyEdit(textDocument, {
        baseVersion: textDocument.version,
        changes: [{from: 0, insert}],
      });
    },
    async restartApp() {
      // Statements run in order, so this waits for the writes that have started.
      await services.preferences.getValue('any');
      store.stopSagas();
      return openChat(await project.restartApp(), activePath);
    },
  };
}

/**
 * Starts the store with an OpenAI account and the assistant open. `file` is the
 * `[path, text]` of the active tab. A test key selects FakeAiClient.
 */
export async function launchChat({
  apiKey = AI_TEST_KEYS.echo,
  address = '',
  file,
} = {}) {
  const project = await createTestProject(
    file ? Object.fromEntries([file]) : {},
    {
      serviceOverrides: {
        loadAiClient: async () => createPreviewAiClient(fetch),
      },
    },
  );
  const {accounts} = await project.services.loadAssistant();
  await accounts.saveAccount('openai', {apiKey, address});
  return openChat(project, file?.[0] ?? null);
}
