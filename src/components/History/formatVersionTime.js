import dayjs from 'dayjs';
import {i18n} from 'localization/i18n';

/** Returns text such as "Today, 14:05:09" or "3 Jan, 09:30:00" for Unix milliseconds. */
export function formatVersionTime(timeMs) {
  const time = dayjs(timeMs);
  const dayCount = dayjs().startOf('day').diff(time.startOf('day'), 'day');
  const day =
    [i18n.t('history.today'), i18n.t('history.yesterday')][dayCount] ??
    time.format('D MMM');
  return `${day}, ${time.format('HH:mm:ss')}`;
}
