const NativeError = Error;

// Project files are the only ones whose names start with "/".
const FRAME_PATTERN =
  /^ {4}at (?:(.*?) \(\/(.+?):(\d+)(?::\d+)?\)|\/(.+?):(\d+)(?::\d+)?)$/;
const UNNAMED_FUNCTIONS = ['<anonymous>', '<eval>'];
const FACADE_CALLEE = '    at requireFromFacade ';

function parseFrame(text) {
  const match = FRAME_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const name = match[1] ?? null;
  return {
    functionName: UNNAMED_FUNCTIONS.includes(name) ? null : name,
    path: match[2] ?? match[4],
    line: Number(match[3] ?? match[5]),
  };
}

/** Returns the `{functionName, path, line}` of each project frame in a QuickJS `stack`. */
export function parseStack(stack) {
  const lines = typeof stack === 'string' ? stack.split('\n') : [];
  // The generated module that imports a CommonJS file has that file's name.
  return lines
    .filter((text, index) => !lines[index - 1]?.startsWith(FACADE_CALLEE))
    .map(parseFrame)
    .filter(Boolean);
}

export const captureStack = () => new NativeError().stack;

export const getCurrentFrames = () => parseStack(captureStack());

/** Returns the frames of `error`, without the constructors of its own class. */
export function getErrorFrames(error) {
  const frames = parseStack(error.stack);
  const classNames = [];
  for (
    let prototype = Object.getPrototypeOf(error);
    prototype;
    prototype = Object.getPrototypeOf(prototype)
  ) {
    classNames.push(prototype.constructor?.name);
  }
  while (frames.length > 1 && classNames.includes(frames[0].functionName)) {
    frames.shift();
  }
  return frames;
}

export function formatFrames(frames) {
  return frames
    .map(({functionName, path, line}) =>
      functionName
        ? `\n    at ${functionName} (${path}:${line})`
        : `\n    at ${path}:${line}`,
    )
    .join('');
}

/** Gives an error's `stack` the message line that V8 has and QuickJS lacks, and returns `value`. */
export function addStackHeading(value) {
  if (value instanceof NativeError) {
    const stack = Object.getOwnPropertyDescriptor(value, 'stack')?.value;
    if (typeof stack === 'string' && stack.startsWith('    at ')) {
      const frames = getErrorFrames(value).map(frame => ({
        ...frame,
        path: `/${frame.path}`,
      }));
      const heading = NativeError.prototype.toString.call(value);
      Reflect.set(value, 'stack', heading + formatFrames(frames));
    }
  }
  return value;
}
