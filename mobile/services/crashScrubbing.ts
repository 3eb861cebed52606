import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_CLASS = /^([A-Z]\w*)?(Error|Exception|Problem)$/;
const SCRIPT_NAME = /[\w.-]+\.(js|bundle|jsbundle)$/;

/**
 * A stack is parsed from text that begins with the error's message, so a line of the message can
 * pass for a frame. Only frames that point into a script are kept, and only the script's name.
 */
function scrubFrame({
  filename = '',
  lineno,
  colno,
  function: name = '',
}: StackFrame): StackFrame[] {
  const script = SCRIPT_NAME.exec(filename)?.[0];
  if (!script || colno === undefined) return [];
  return [
    {
      filename: `app:///${script}`,
      lineno,
      colno,
      function: /^[\w$.<>]+$/.test(name) ? name : '?',
    },
  ];
}

function scrubException({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_CLASS.test(type) ? type : 'Error',
    value: 'Message withheld',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.flatMap(scrubFrame) },
  };
}

/**
 * Rebuilds a report from the parts that are known to hold no records: what kind of error it was,
 * where in the code, and in which release. Messages, breadcrumbs and addresses can all quote records.
 */
export function scrubReport(event: ErrorEvent): ErrorEvent {
  const {
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    exception,
    contexts,
  } = event;
  return {
    type: undefined,
    ...{ event_id, timestamp, level, platform, release, dist, environment, sdk },
    contexts: { os: contexts?.os && { name: contexts.os.name, version: contexts.os.version } },
    exception: { values: exception?.values?.map(scrubException) },
  };
}
