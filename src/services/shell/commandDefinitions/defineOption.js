/**
 * Returns an option for a `synopsis` such as "-n --lines COUNT", in which a last
 * word without a dash names the option's argument. The parsed value is stored
 * under `key`, as an array if `isRepeatable`.
 */
export function defineOption(synopsis, key, description, {isRepeatable} = {}) {
  const words = synopsis.split(' ');
  return {
    flags: words.filter(word => word.startsWith('-')),
    argument: words.find(word => !word.startsWith('-')),
    key,
    description,
    isRepeatable,
  };
}
