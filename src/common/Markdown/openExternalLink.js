import {Linking} from 'react-native';
import {AppError} from 'utils/AppError';

const EXTERNAL_LINK_PATTERN = /^(https?:\/\/|mailto:)/i;

/** Opens a web or mail link in its app. Any other scheme is refused, since it could trigger another app's action. */
export async function openExternalLink(href) {
  if (!EXTERNAL_LINK_PATTERN.test(href)) {
    throw new AppError(
      'LINK_UNSUPPORTED',
      `href has no web or mail scheme: ${href}`,
    );
  }
  try {
    await Linking.openURL(href);
  } catch (error) {
    throw new AppError('LINK_UNSUPPORTED', `openURL failed: ${error.message}`);
  }
}
