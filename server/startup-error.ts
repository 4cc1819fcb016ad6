/** A reason why the server or a command cannot go on, worded for the operator. It is printed without a stack. */
export class StartupError extends Error {}
