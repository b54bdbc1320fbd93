import {formatFileSize} from 'localization/formatters';
import {i18n} from 'localization/i18n';

/** Returns the `{label, fraction}` for a remote's progress. `fraction` is 0 while the total is unknown. */
export function describeProgress({phase, loaded, total}) {
  const fraction = total ? Math.min(1, loaded / total) : 0;
  const phaseLabel = i18n.t(`git.progress.${phase}`);
  if (total) {
    return {label: `${phaseLabel} · ${Math.round(fraction * 100)}%`, fraction};
  }
  return {
    label:
      loaded > 0 ? `${phaseLabel} · ${formatFileSize(loaded)}` : phaseLabel,
    fraction,
  };
}
