import {AppError} from 'utils/AppError';
import {createId} from 'utils/createId';

/**
 * Shows the GitFormHost dialog `type` with `props`, and resolves with the
 * submitted values. Throws CANCELLED if the user dismisses it.
 */
export async function requestForm({events}, type, props = {}) {
  const values = await new Promise(resolve =>
    events.emit('gitFormRequested', {id: createId(), type, props, resolve}),
  );
  if (!values) {
    throw new AppError('CANCELLED', `form was dismissed: ${type}`);
  }
  return values;
}
