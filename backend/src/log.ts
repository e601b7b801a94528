export type Log = (entry: Record<string, string | number | undefined>) => void;

export const logToStdout: Log = entry =>
  console.log(JSON.stringify({time: new Date().toISOString(), ...entry}));

/** Never the message: Google's holds the purchase token, and a driver's can quote a name. */
export function describeError(error: unknown): Record<string, string> {
  const {name, code, status} = Object(error) as Record<string, unknown>;
  return {error: String(name), code: String(code ?? status ?? '')};
}
