const KNOWN_ERROR_TYPES = [
  'AggregateError',
  'Error',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
];
const MAX_FRAME_COUNT = 30;

/** A Hermes or V8 frame: "    at saveLocation (address at index.bundle:1:52731)". */
const FRAME_PATTERN = /^ +at (?:async |new )?([\w$.<>?]+) \(.*:(\d+):(\d+)\)$/;

export interface StackFrame {
  functionName: string;
  line: number;
  /** In Hermes bytecode, the offset that the build's source map resolves. */
  column: number;
}

export interface ScrubbedError {
  type: string;
  /** The innermost call first. */
  frames: StackFrame[];
}

function parseFrames({ stack, message }: Error): StackFrame[] {
  // The stack starts with the message, whose own lines could have the form of a frame.
  const messageIndex = stack?.indexOf(message) ?? -1;
  if (stack === undefined || messageIndex === -1) return [];
  return stack
    .slice(messageIndex + message.length)
    .split('\n')
    .map((text) => FRAME_PATTERN.exec(text))
    .filter((match) => match !== null)
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName, line, column]) => ({
      functionName,
      line: Number(line),
      column: Number(column),
    }));
}

/**
 * Reduces a thrown value to an allow-list: a built-in error type and positions in the code. The
 * message is dropped whole, because any message can quote a coordinate, a name or search text.
 */
export function scrubError(error: unknown): ScrubbedError {
  if (!(error instanceof Error)) return { type: 'NonError', frames: [] };
  return {
    type: KNOWN_ERROR_TYPES.includes(error.name) ? error.name : 'Error',
    frames: parseFrames(error),
  };
}
