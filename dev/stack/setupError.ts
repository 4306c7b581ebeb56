/** A problem in the developer's environment. The message is one line that states the remedy. */
export class SetupError extends Error {}
