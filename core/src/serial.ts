export type Serial = <T>(work: () => Promise<T>) => Promise<T>;

/** A queue that runs work one piece at a time, in the order given. */
export function createSerial(): Serial {
  let tail: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = tail.then(work);
    tail = result.catch(() => undefined);
    return result;
  };
}
