import {
  getProjectNameError,
  getUnusedName,
  isNameTaken,
} from 'services/files/fileNames';
import {AppError} from 'utils/AppError';
import {getAncestorPaths, getBaseName, joinPath} from 'utils/paths';
import {isProjectItem} from './trashItems';

// Leaves room for the suffix within the limit of a project name.
const MAX_PROJECT_STEM_LENGTH = 48;

const getSuffix = number =>
  number === 1 ? ' (restored)' : ` (restored ${number})`;

function getRestoredName(name, siblingNames, isDirectory) {
  return isNameTaken(name, siblingNames)
    ? getUnusedName(name, siblingNames, getSuffix, {isDirectory})
    : name;
}

/** Another app can give a project directory a name that `createProject` refuses. */
function getRestoredProjectName(name, projectNames) {
  if (!getProjectNameError(name, projectNames)) {
    return name;
  }
  const stem = [...name]
    .slice(0, MAX_PROJECT_STEM_LENGTH)
    .map(character => (getProjectNameError(`a${character}`) ? '-' : character))
    .join('');
  return getUnusedName(stem, projectNames, getSuffix, {isDirectory: true});
}

async function assertStored({trash, storage}, item) {
  if (!(await storage.exists(trash.getContentPath(item)))) {
    throw new AppError(
      'TRASH_ITEM_MISSING',
      `item has no contents: ${item.id}`,
    );
  }
}

/** Resolves with the name of the restored project, which takes over the file history of the deleted one. */
export async function restoreProject(services, item) {
  const {projects, trash, history} = services;
  await assertStored(services, item);
  const projectNames = (await projects.listProjects()).map(({name}) => name);
  const project = await projects.adoptDirectory(
    getRestoredProjectName(item.projectName, projectNames),
    trash.getContentPath(item),
  );
  await history.records.moveProject(item.projectId, project.id);
  await trash.records.moveProject(item.projectId, project.id);
  return project.name;
}

/** Returns the item's project, or creates it again if it is permanently gone. */
async function getTargetProject({projects, trash}, {projectId, projectName}) {
  const existingProjects = await projects.listProjects();
  const project = existingProjects.find(({id}) => id === projectId);
  if (project) {
    return project;
  }
  const items = await trash.listItems();
  if (items.some(item => item.projectId === projectId && isProjectItem(item))) {
    throw new AppError(
      'TRASH_PROJECT_DELETED',
      `projectId is in the trash: ${projectId}`,
      {name: projectName},
    );
  }
  return (
    existingProjects.find(({name}) => name === projectName) ??
    projects.createProject(
      getRestoredProjectName(
        projectName,
        existingProjects.map(({name}) => name),
      ),
    )
  );
}

/** Creates the missing ancestors of `path`, and returns its parent. An ancestor that is now a file is renamed around. */
async function createParentDirectory(files, path) {
  let parentPath = '';
  for (const name of getAncestorPaths(path).map(getBaseName)) {
    const entry = await files.getEntry(joinPath(parentPath, name));
    const directoryName = entry?.isDirectory
      ? name
      : getRestoredName(name, await files.listNames(parentPath), true);
    parentPath = joinPath(parentPath, directoryName);
    if (!entry?.isDirectory) {
      await files.ensureDirectory(parentPath);
    }
  }
  return parentPath;
}

/** Resolves with the name of the restored file or directory. */
export async function restoreEntry(services, item) {
  await assertStored(services, item);
  const project = await getTargetProject(services, item);
  const files = services.projects.getFiles(project.id);
  const parentPath = await createParentDirectory(files, item.path);
  const name = getRestoredName(
    getBaseName(item.path),
    await files.listNames(parentPath),
    item.isDirectory,
  );
  const path = joinPath(parentPath, name);
  await files.applyChange({type: 'written', path}, () =>
    files.storage.move(
      services.trash.getContentPath(item),
      files.resolvePath(path),
    ),
  );
  return name;
}
