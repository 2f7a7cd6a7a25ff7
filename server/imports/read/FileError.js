/** A file that cannot be previewed at all. `message` is shown to the admin. */
export class FileError extends Error {}
