// The git-upload-pack exchange of gitprotocol-pack(5), protocol version 0.
import {Buffer} from 'buffer';
import {AppError} from 'utils/AppError';
import {createRemoteError} from './RemoteConnection';

const CAPABILITIES = [
  'side-band-64k',
  'ofs-delta',
  'include-tag',
  'no-progress',
  'shallow',
];
const FLUSH_PACKET = '0000';
const PACK_BAND = 1;
const PROGRESS_BAND = 2;
const ERROR_BAND = 3;

export const createTruncationError = () =>
  new AppError('NO_CONNECTION', 'response is incomplete', {
    isTimeout: false,
  });

const formatPacket = line =>
  `${(line.length + 5).toString(16).padStart(4, '0')}${line}\n`;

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

function* readPackets(bytes) {
  for (let offset = 0; offset < bytes.length;) {
    const length = parseInt(bytes.toString('latin1', offset, offset + 4), 16);
    if (!(offset + length <= bytes.length) || length < 0) {
      throw createTruncationError();
    }
    if (length > 4) {
      yield bytes.slice(offset + 4, offset + length);
    }
    offset += Math.max(length, 4);
  }
}

function parseResponse(bytes) {
  const packChunks = [];
  const shallowOids = [];
  for (const packet of readPackets(bytes)) {
    if (packet[0] === PACK_BAND) {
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
  const response = await connection.sendRequest('/git-upload-pack', {
    method: 'POST',
    headers: {
      'content-type': 'application/x-git-upload-pack-request',
      accept: 'application/x-git-upload-pack-result',
    },
    data: formatRequest(request),
  });
  return parseResponse(response.bytes);
}
