#!/bin/sh
# Runs Node as production does. `npm start`, the systemd unit, the tests and the benchmark share it.

# Otherwise glibc keeps the 19 MB of each password hash, once for each of Node's four threads.
export MALLOC_MMAP_THRESHOLD_=1048576

# With a limit of 2 GB or more, V8 lets garbage grow to three times the live heap before collecting.
exec node --max-old-space-size=1024 --enable-source-maps "$@"
