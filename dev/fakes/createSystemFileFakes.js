import {encodePath, getPathFromFileUrl} from 'services/systemFiles/fileUrls';
import {bindHostMethods} from './bindHostMethods';

const DOCUMENT_TREE_METHODS = [
  'getTreeRoot',
  'getDocument',
  'listChildren',
  'copyToFile',
  'copyFromFile',
  'createDocument',
  'renameDocument',
  'deleteDocument',
];

const FILES_APP_SCHEME = 'shareddocuments://';

function createDocumentPickerFake(systemUi, platform) {
  return {
    errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
    releaseSecureAccess: async () => null,

    async pickDirectory() {
      const path = await systemUi.chooseDirectory();
      if (path === null) {
        throw Object.assign(new Error('user canceled the document picker'), {
          code: 'OPERATION_CANCELED',
        });
      }
      return {
        uri:
          platform === 'ios'
            ? `file://${encodePath(path)}/`
            : `content://provider/${encodeURIComponent(path)}`,
      };
    },
  };
}

/**
 * The parts of @react-native-documents/picker, react-native-share, Linking and
 * modules/document-trees that the app uses. `systemUi` plays the system's
 * screens; the default is SystemUiHost.
 */
export function createSystemFileFakes({
  callHost,
  platform,
  systemUi = bindHostMethods(callHost, 'systemUi', [
    'chooseDirectory',
    'shareFile',
    'revealDirectory',
    'openUrl',
  ]),
}) {
  const documentTrees = {
    ...bindHostMethods(callHost, 'documentTrees', DOCUMENT_TREE_METHODS),
    revealDirectory: systemUi.revealDirectory,
  };

  return {
    documentPicker: createDocumentPickerFake(systemUi, platform),
    documentTrees: platform === 'android' ? documentTrees : null,
    share: {open: ({url}) => systemUi.shareFile(getPathFromFileUrl(url))},
    linking: {
      openURL: url =>
        url.startsWith(FILES_APP_SCHEME)
          ? systemUi.revealDirectory(
              decodeURIComponent(url.slice(FILES_APP_SCHEME.length)),
            )
          : systemUi.openUrl(url),
    },
  };
}
