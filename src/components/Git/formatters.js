import dayjs from 'dayjs';
import {i18n} from 'localization/i18n';
import {formatShortOid} from 'utils/formatShortOid';

const MAX_RELATIVE_DAY_COUNT = 30;

/** Returns the branch name, or the short oid of a detached HEAD. */
export const formatHead = ({branch, headOid}) =>
  branch ?? formatShortOid(headOid);

/** Returns text such as "↑2 ↓1", or "" if the branch is level with its upstream. */
export const formatDivergence = ({aheadCount, behindCount}) =>
  [aheadCount > 0 && `↑${aheadCount}`, behindCount > 0 && `↓${behindCount}`]
    .filter(Boolean)
    .join(' ');

/** Returns text such as "2 min", "yesterday" or "3 Mar 2024" for Unix milliseconds. */
export function formatAge(timeMs, now = dayjs()) {
  const time = dayjs(timeMs);
  const minuteCount = now.diff(time, 'minute');
  const hourCount = now.diff(time, 'hour');
  const dayCount = now.startOf('day').diff(time.startOf('day'), 'day');
  if (minuteCount < 1) {
    return i18n.t('git.time.now');
  }
  if (hourCount < 1) {
    return i18n.t('git.time.minutes', {count: minuteCount});
  }
  if (hourCount < 24) {
    return i18n.t('git.time.hours', {count: hourCount});
  }
  if (dayCount <= 1) {
    return i18n.t('git.time.yesterday');
  }
  if (dayCount <= MAX_RELATIVE_DAY_COUNT) {
    return i18n.t('git.time.days', {count: dayCount});
  }
  return time.format(time.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

export function formatDateTime(timeMs) {
  const time = dayjs(timeMs);
  return time.isSame(dayjs(), 'day')
    ? i18n.t('git.time.todayAt', {time: time.format('HH:mm')})
    : time.format('D MMM YYYY, HH:mm');
}
