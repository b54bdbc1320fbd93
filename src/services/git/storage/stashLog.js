// The stash list is the reflog of refs/stash, oldest entry first.

const STASH_REF_PATH = '.git/refs/stash';
const STASH_LOG_PATH = '.git/logs/refs/stash';
const LINE_PATTERN = /^[0-9a-f]{40} ([0-9a-f]{40}) ([^\t\n]*)\t?([^\n]*)/gm;

/** Returns `{oid, signature, message}` records, newest first. */
export async function readStashLog({disk}) {
  const text = (await disk.readText(STASH_LOG_PATH)) ?? '';
  return [...text.matchAll(LINE_PATTERN)]
    .map(([, oid, signature, message]) => ({oid, signature, message}))
    .reverse();
}

export function formatSignature({name, email, timestamp, timezoneOffset}) {
  const minutes = Math.abs(timezoneOffset);
  const digits = String(Math.floor(minutes / 60) * 100 + (minutes % 60));
  const zone = (timezoneOffset > 0 ? '-' : '+') + digits.padStart(4, '0');
  return `${name} <${email}> ${Math.floor(timestamp / 1000)} ${zone}`;
}

/** Returns the `{path: text}` that makes `records`, newest first, the stash list. */
export function getStashLogUpdate(records) {
  const lines = records.map(({oid, signature, message}, index) => {
    const previousOid = records[index + 1]?.oid ?? '0'.repeat(40);
    return `${previousOid} ${oid} ${signature}\t${message}\n`;
  });
  return {
    [STASH_LOG_PATH]: lines.reverse().join('') || null,
    [STASH_REF_PATH]: records.length > 0 ? `${records[0].oid}\n` : null,
  };
}
