import path from 'node:path';

/** npm runs a script in the package's directory, and passes the caller's directory as INIT_CWD. */
export const resolveArgumentPath = (fileName) => path.resolve(process.env.INIT_CWD ?? '', fileName);
