import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** Omits an error's other properties, where HTTP clients attach request bodies and tokens. */
function serializeError({ name, message, stack }: Error): object {
  return { name, message, stack };
}

/** Writes JSON lines to `destination`, by default stdout. Log an error under the key `err`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, base: undefined, serializers: { err: serializeError } }, destination);
}
