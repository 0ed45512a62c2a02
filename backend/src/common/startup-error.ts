/** A start-up failure that whoever runs the server can fix. It is printed without a stack trace. */
export class StartupError extends Error {}
