/** Decoding threads otherwise each keep the memory of their largest photo. Only glibc reads these. */
const ALLOCATOR = 'MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=65536';

/** V8 sizes these by the machine's memory, and lets 100 MB of garbage pile up before its first full collection. */
const HEAP = '--max-semi-space-size=8 --initial-old-space-size=64';

/**
 * The first lines of the server's command, since these cannot be set once Node runs. The shell replaces itself
 * with Node, which reads the second line as a string and a comment.
 */
export const SERVER_LAUNCHER = `#!/bin/sh
':' //; export ${ALLOCATOR}; exec node ${HEAP} "$0" "$@"`;
