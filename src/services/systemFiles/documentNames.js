import {AppError} from 'utils/AppError';

/** Android document providers allow any display name, including ones that are not a path segment. */
export function assertPathSegment(name) {
  if (['', '.', '..'].includes(name) || /[/\0]/.test(name)) {
    throw new AppError(
      'DOCUMENT_NAME_UNSUPPORTED',
      `name is not a path segment: ${name}`,
      {name},
    );
  }
}
