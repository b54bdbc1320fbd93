// The git-upload-pack exchange of gitprotocol-pack(5), protocol version 0.
import {Buffer} from 'buffer';
import {
  DATA_BAND,
  ERROR_BAND,
  FLUSH_PACKET,
  formatPacket,
  PROGRESS_BAND,
  readPackets,
} from './packets';
import {createRemoteError} from './RemoteConnection';

const CAPABILITIES = [
  'side-band-64k',
  'ofs-delta',
  'include-tag',
  'no-progress',
  'shallow',
];

function formatRequest({
  capabilities,
  requestedOids,
  commonOids,
  shallowOids,
  depth,
}) {
  const sharedCapabilities = CAPABILITIES.filter(name =>
    capabilities.includes(name),
  );
  const [firstOid, ...otherOids] = requestedOids;
  const requestLines = [
    `want ${firstOid} ${sharedCapabilities.join(' ')}`,
    ...otherOids.map(oid => `want ${oid}`),
    ...shallowOids.map(oid => `shallow ${oid}`),
    ...(depth ? [`deepen ${depth}`] : []),
  ];
  const negotiationLines = [...commonOids.map(oid => `have ${oid}`), 'done'];
  return [requestLines, negotiationLines]
    .map(lines => lines.map(formatPacket).join(''))
    .join(FLUSH_PACKET);
}

function parseResponse(bytes) {
  const packChunks = [];
  const shallowOids = [];
  for (const packet of readPackets(bytes)) {
    if (packet[0] === DATA_BAND) {
      packChunks.push(packet.slice(1));
    } else if (packet[0] === ERROR_BAND) {
      throw createRemoteError(packet.toString('utf8', 1).trim());
    } else if (packet[0] !== PROGRESS_BAND) {
      const line = packet.toString().trim();
      if (line.startsWith('ERR ')) {
        throw createRemoteError(line.slice(4));
      }
      if (/^shallow [0-9a-f]{40}$/.test(line)) {
        shallowOids.push(line.slice(-40));
      }
    }
  }
  return {pack: Buffer.concat(packChunks), shallowOids};
}

/** Downloads the objects of `request.requestedOids`, and returns `{pack, shallowOids}`. */
export async function requestPack(connection, request) {
  return parseResponse(
    await connection.callService('git-upload-pack', formatRequest(request)),
  );
}
