import {i18n} from 'localization/i18n';
import {AppError} from 'utils/AppError';
import {listOutdatedPaths} from './listOutdatedPaths';
import {repairRepository} from './repairRepository';

const KNOWN_HEAD_KEY = 'cloudKnownHead';

/** Protects the repository of a cloud project, whose files arrive in any order. */
export class RepositoryGuard {
  constructor(services, projectId) {
    this.services = services;
    this.projectId = projectId;
  }

  isInCloud() {
    const {projects, cloud} = this.services;
    return projects
      .getFiles(this.projectId)
      .rootDirectory.startsWith(`${cloud.store.containerPath}/`);
  }

  /** Resolves once every file is downloaded, so that git reads none as deleted. */
  async prepareFiles() {
    if (this.isInCloud()) {
      await this.services.cloud.store.downloadProject(
        this.services.projects.getFiles(this.projectId),
      );
    }
  }

  /** Repairs what sync left behind, then runs `operation`. A mutation also needs a fully synced HEAD. */
  async runOperation(context, operation, {isMutation}) {
    if (!this.isInCloud()) {
      return operation(context);
    }
    const knownOid = await this.services.preferences.getProjectValue(
      this.projectId,
      KNOWN_HEAD_KEY,
    );
    const outdatedPaths = await this.checkRepository(context, knownOid).catch(
      error => {
        // A ref can arrive before its objects.
        if (error.code === 'GIT_OBJECT_DAMAGED') {
          return ['.git'];
        }
        throw error;
      },
    );
    if (!isMutation) {
      return operation(context);
    }
    if (outdatedPaths.length > 0) {
      await this.confirmMutation(outdatedPaths);
    }
    try {
      return await operation(context);
    } finally {
      await this.recordHead(context);
    }
  }

  async checkRepository(context, knownOid) {
    const hasHeadMoved = (await context.refs.readHead()).oid !== knownOid;
    await repairRepository(context, {hasHeadMoved});
    const headOid = (await context.refs.readHead()).oid;
    if (headOid === knownOid) {
      return [];
    }
    const outdatedPaths = await listOutdatedPaths(context, {
      headOid,
      knownOid: await findCommitOid(context, knownOid),
    });
    if (outdatedPaths.length === 0) {
      await this.recordHead(context);
    }
    return outdatedPaths;
  }

  // A file that the user reverted on purpose looks the same, so they can override the check.
  async confirmMutation(paths) {
    const details = {name: paths[0], count: paths.length};
    const isConfirmed = await this.services.prompts.confirm({
      title: i18n.t('cloud.incomplete.title'),
      message: i18n.t('cloud.incomplete.message', details),
      label: i18n.t('cloud.incomplete.confirm'),
    });
    if (!isConfirmed) {
      throw new AppError(
        'SYNC_INCOMPLETE',
        `paths are older than HEAD: ${paths.join(', ')}`,
        details,
      );
    }
  }

  /** Marks the current HEAD as complete on this device. */
  async recordHead(context) {
    const {oid} = await context.refs.readHead();
    await this.services.preferences.setProjectValue(
      this.projectId,
      KNOWN_HEAD_KEY,
      oid,
    );
  }
}

// Another device may have rewritten history and pruned the commit.
async function findCommitOid({commits}, oid) {
  try {
    return oid && (await commits.readCommit(oid)).oid;
  } catch (error) {
    if (error.code === 'GIT_OBJECT_DAMAGED') {
      return null;
    }
    throw error;
  }
}
