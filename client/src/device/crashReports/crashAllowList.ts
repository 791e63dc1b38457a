import type {ErrorEvent, StackFrame} from '@sentry/react-native';

export type CrashUser = {id: string; role: string};

const SCRIPT_FILE = /\.(js|bundle|jsbundle)$/;

// Lines of a message can be misread as frames: pass only our scripts, and no name from the message.
function allowedFrames(frames: StackFrame[] = [], message = ''): StackFrame[] {
  return frames
    .filter(({filename = '', lineno}) => SCRIPT_FILE.test(filename) && lineno !== undefined)
    .map(frame => ({
      filename: frame.filename,
      function: message.includes(frame.function ?? '') ? undefined : frame.function,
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
      values: event.exception?.values?.map(({type, stacktrace, value}) => ({
        type,
        stacktrace: {frames: allowedFrames(stacktrace?.frames, value)},
      })),
    },
    ...(user && {user: {id: user.id}, tags: {role: user.role}}),
  };
}
