// The HEIC decoder blocks its thread and never gives memory back, so each photo gets a thread of its own.
import { parentPort, workerData } from 'node:worker_threads';

import decode from 'heic-decode';

const { width, height, data } = await decode({ buffer: workerData as Uint8Array });
parentPort?.postMessage({ width, height, data }, [data.buffer as ArrayBuffer]);
