/** The phone app carries its own files, and its store updates it. */
export function startWebUpdates(): void {}
