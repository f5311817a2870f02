/** A phone reads codes with its own system's reader, which needs no setting up. */
export const prepareCodeReader = (): Promise<void> => Promise.resolve();
