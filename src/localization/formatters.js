import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import {i18n} from './i18n';

dayjs.extend(relativeTime);

const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

/** Returns text such as "2 minutes ago" for Unix milliseconds. */
export function formatRelativeTime(timeMs) {
  return dayjs(Math.min(timeMs, Date.now())).fromNow();
}

export function formatFileSize(byteCount) {
  if (byteCount < KIBIBYTE) {
    return i18n.t('common.bytes', {count: byteCount});
  }
  return byteCount < MEBIBYTE
    ? i18n.t('common.kilobytes', {size: (byteCount / KIBIBYTE).toFixed(1)})
    : i18n.t('common.megabytes', {size: (byteCount / MEBIBYTE).toFixed(1)});
}
