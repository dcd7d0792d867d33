import { createStreamHost } from './stream-host';
import { STREAM_HOST_PORT } from './stream-paths';

// Listens on every interface, so that a phone on the same network can connect.
createStreamHost().listen(STREAM_HOST_PORT, () => {
  console.log(`Fake stream host: http://localhost:${STREAM_HOST_PORT}`);
});
