import {Buffer} from 'buffer';
import EventEmitter from 'eventemitter3';
import {createLazyLoader} from 'utils/createLazyLoader';
import {CloudService} from './cloud/CloudService';
import {openDatabase} from './database/openDatabase';
import {Preferences} from './database/Preferences';
import {DocumentService} from './documents/DocumentService';
import {EditorService} from './editor/EditorService';
import {getAppDirectories} from './files/appDirectories';
import {DeviceStorage} from './files/DeviceStorage';
import {GitSettings} from './git/GitSettings';
import {FileHistory} from './history/FileHistory';
import {preserveDiscardedFiles} from './history/preserveDiscardedFiles';
import {HardwareKeys} from './hardwareKeys/HardwareKeys';
import {NetworkMonitor} from './network/NetworkMonitor';
import {ProjectService} from './projects/ProjectService';
import {PromptService} from './prompts/PromptService';
import {createRunServices} from './runner/createRunServices';
import {SecretStore} from './secrets/SecretStore';
import {CommandHistory} from './shell/CommandHistory';
import {SystemFiles} from './systemFiles/SystemFiles';
import {Trash} from './trash/Trash';
import {DirectoryWatcher} from './watching/DirectoryWatcher';

async function prepareStorage({fileSystem, platform}, directories) {
  const temporaryDirectory = directories.temporary;
  const storage = new DeviceStorage({fileSystem, platform, temporaryDirectory});
  await storage.remove(temporaryDirectory);
  await storage.createDirectory(directories.projects);
  return storage;
}

/**
 * Builds the app's services on `nativeModules`, which are the device libraries
 * in index.js and fakes with the same API elsewhere. `serviceOverrides`
 * replaces entries of the result. A `load...` entry imports its code on first use.
 *
 * `events` emits "filesChanged" with `{projectId, type, path, previousPath?}`.
 */
export async function createServices(nativeModules, serviceOverrides = {}) {
  const {platform, fileSystem, sqlite, keychain, crypto} = nativeModules;
  const events = new EventEmitter();
  const directories = getAppDirectories(fileSystem, platform);
  const storage = await prepareStorage(nativeModules, directories);
  const {database, isNew, wasDamaged} = await openDatabase({
    sqlite,
    storage,
    supportDirectory: directories.support,
  });

  const secrets = new SecretStore(keychain);
  // The iOS keychain survives an uninstall; a new installation starts without secrets.
  if (isNew && !wasDamaged) {
    await secrets.removeAllSecrets();
  }

  const locations = {local: {directory: directories.projects, storage}};

  const services = {
    nativeModules,
    events,
    directories,
    storage,
    database,
    wasDatabaseDamaged: wasDamaged,
    secrets,
    prompts: new PromptService(),
    editor: new EditorService(),
    hardwareKeys: new HardwareKeys(nativeModules),
    network: new NetworkMonitor(nativeModules.netInfo),
    preferences: new Preferences(database),
    commandHistory: new CommandHistory(database),

    /** Resolves with the hexadecimal SHA-1 of `bytes`, as `storage.hashFile` does for a file. */
    hashBytes: async ({buffer, byteOffset, byteLength}) => {
      // Expo identifies a typed array by its constructor's name, and rejects a Buffer.
      const bytes = new Uint8Array(buffer, byteOffset, byteLength);
      return Buffer.from(await crypto.digest('SHA-1', bytes)).toString('hex');
    },

    loadHttpClient: createLazyLoader(async () => {
      const {createHttpClient} = await import('http/createHttpClient');
      return createHttpClient(nativeModules.fetch);
    }),

    createTerminalSession: async projectId => {
      const {TerminalSession} = await import('./shell/TerminalSession');
      return new TerminalSession({services, projectId});
    },

    loadGit: createLazyLoader(async () => {
      const {GitService} = await import('./git/GitService');
      const git = new GitService(services);
      git.addDiscardListener(discard =>
        preserveDiscardedFiles(services, discard),
      );
      return git;
    }),

    loadAiClient: createLazyLoader(async () => {
      const {AiClient} = await import('./ai/AiClient');
      return new AiClient(await services.loadHttpClient());
    }),

    loadSnippets: createLazyLoader(async () => {
      const {SnippetService} = await import('./snippets/SnippetService');
      return new SnippetService(database);
    }),

    loadAssistant: createLazyLoader(async () => {
      const {createAssistant} = await import('./ai/createAssistant');
      return createAssistant(services);
    }),
  };

  services.history = new FileHistory(services);
  services.trash = new Trash(services);
  services.projects = new ProjectService({...services, locations});
  services.documents = new DocumentService(services);
  services.watcher = new DirectoryWatcher(services);
  services.gitSettings = new GitSettings(services);
  services.cloud = new CloudService(services);
  locations.cloud = services.cloud.location;
  services.systemFiles = new SystemFiles(services);
  Object.assign(services, createRunServices(services));

  return Object.assign(services, serviceOverrides);
}
