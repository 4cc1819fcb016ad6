/** A reason not to start, worded for the operator. It is printed without a stack. */
export class StartupError extends Error {}
