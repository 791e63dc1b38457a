import type {ErrorEvent, StackFrame} from '@sentry/react-native';

export type CrashUser = {id: string; role: string};

const SCRIPT_FILE = /\.(js|bundle|jsbundle)$/;

// A message of several lines can be misread as frames, so only places in our scripts pass.
function allowedFrames(frames: StackFrame[] = []): StackFrame[] {
  return frames
    .filter(({filename = '', lineno}) => SCRIPT_FILE.test(filename) && lineno !== undefined)
    .map(frame => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
}

/** Builds the report afresh, so that whatever Sentry adds in a later version stays out too. */
export function allowedReport(event: ErrorEvent, user: CrashUser | null): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    // Names the bundle's source map.
    debug_meta: event.debug_meta,
    exception: {
      values: event.exception?.values?.map(({type, stacktrace}) => ({
        type,
        stacktrace: {frames: allowedFrames(stacktrace?.frames)},
      })),
    },
    ...(user && {user: {id: user.id}, tags: {role: user.role}}),
  };
}
