import {DAY_MS} from 'services/history/historyLimits';
import {getBaseName} from 'utils/paths';

export const RETENTION_DAYS = 30;

export const isProjectItem = item => item.path === '';

export const getItemName = item => getBaseName(item.path) || item.projectName;

/** Returns the number of started days until a trash item is deleted permanently. */
export function getRemainingDays({deletedAt}) {
  const ageMs = Math.max(0, Date.now() - deletedAt);
  return Math.ceil(RETENTION_DAYS - ageMs / DAY_MS);
}
