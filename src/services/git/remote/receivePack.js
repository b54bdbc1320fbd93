// The git-receive-pack exchange of gitprotocol-pack(5), protocol version 0.
import {Buffer} from 'buffer';
import {AppError} from 'utils/AppError';
import {
  createTruncationError,
  DATA_BAND,
  ERROR_BAND,
  FLUSH_PACKET,
  formatPacket,
  PROGRESS_BAND,
  readPackets,
} from './packets';

const CAPABILITIES = ['report-status', 'side-band-64k'];
const NULL_OID = '0'.repeat(40);

const splitLines = text =>
  text
    .split(/[\r\n]/)
    .map(line => line.trim())
    .filter(Boolean);

/** Separates the status report from the output of the remote's hooks. */
function splitSideBands(bytes) {
  const reportChunks = [];
  const messageChunks = [];
  for (const packet of readPackets(bytes)) {
    if (packet[0] === DATA_BAND) {
      reportChunks.push(packet.slice(1));
    } else if (packet[0] === PROGRESS_BAND || packet[0] === ERROR_BAND) {
      messageChunks.push(packet.slice(1));
    }
  }
  return {
    report: Buffer.concat(reportChunks),
    messages: splitLines(Buffer.concat(messageChunks).toString()),
  };
}

function assertAccepted(report, messages, ref) {
  const lines = [...readPackets(report)].map(packet =>
    packet.toString().trim(),
  );
  const reasons = lines
    .map(line => /^(?:unpack (?!ok$)|ng \S+ |ERR )(.*)/s.exec(line)?.[1])
    .filter(Boolean);
  if (reasons.length > 0) {
    throw new AppError('GIT_PUSH_REFUSED', `remote refused ${ref}`, {
      message: [...messages, ...reasons].join('\n'),
    });
  }
  // The remote may have accepted the push; pushing again is harmless.
  if (!lines.includes(`ok ${ref}`)) {
    throw createTruncationError();
  }
}

/**
 * Uploads `pack` and moves the remote's `ref` from `oldOid`, which is null for
 * a new ref, to `newOid`. Returns the lines that the remote printed.
 */
export async function sendPack(
  connection,
  {capabilities, ref, oldOid, newOid, pack},
) {
  const sharedCapabilities = CAPABILITIES.filter(name =>
    capabilities.includes(name),
  );
  const command = formatPacket(
    `${oldOid ?? NULL_OID} ${newOid} ${ref}\0 ${sharedCapabilities.join(' ')}`,
  );
  const bytes = await connection.callService(
    'git-receive-pack',
    Buffer.concat([Buffer.from(command + FLUSH_PACKET), pack]),
  );
  const {report, messages} = sharedCapabilities.includes('side-band-64k')
    ? splitSideBands(bytes)
    : {report: bytes, messages: []};
  assertAccepted(report, messages, ref);
  return messages;
}
