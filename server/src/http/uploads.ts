import type { FastifyRequest } from 'fastify';

import { ApiError } from './errors';
import { createQueues, serverBusy, withTimeout } from './waiting';

export const UPLOAD_LIMITS = {
  /** Of all uploads together, while they arrive and until they are processed. */
  bytesInMemory: 96 * 2 ** 20,
  silenceMs: 15_000,
  totalMs: 120_000,
};

// An upload that waits here has not been read, so it takes no memory.
const inAccountsTurn = createQueues(3, 20_000);
let bytesInMemory = 0;

interface FileRules {
  maxBytes: number;
  tooLarge(): ApiError;
  /** For a request that is not one multipart file. */
  notAFile(): ApiError;
}

const stalled = () => new ApiError(408, 'upload_stalled', 'The upload stopped arriving. Send it again.');

async function readFile(request: FastifyRequest, rules: FileRules, onChunk: (length: number) => void): Promise<Buffer> {
  const soon = <Result>(step: Promise<Result>) => withTimeout(step, UPLOAD_LIMITS.silenceMs, stalled);
  const part = await soon(request.file({ limits: { fileSize: rules.maxBytes, files: 1, fields: 5, fieldSize: 1024 } }));
  if (!part) throw rules.notAFile();

  const chunks: Buffer[] = [];
  const arriving = part.file[Symbol.asyncIterator]() as AsyncIterator<Buffer, void>;
  try {
    for (let next = await soon(arriving.next()); !next.done; next = await soon(arriving.next())) {
      onChunk(next.value.length);
      chunks.push(next.value);
      if (part.file.truncated) break;
    }
    if (part.file.truncated) throw rules.tooLarge();
    return Buffer.concat(chunks);
  } finally {
    // The rest is thrown away as it comes. Left unread, it would keep a browser from seeing the refusal.
    request.raw.unpipe().resume();
  }
}

/** Reads the request's one multipart file and gives it to `process`, within the bounds on time and memory. */
export function withUploadedFile<Result>(
  request: FastifyRequest,
  rules: FileRules,
  process: (bytes: Buffer) => Promise<Result>,
): Promise<Result> {
  return inAccountsTurn(request.account?.id ?? request.ip, async () => {
    let held = 0;
    function hold(length: number): void {
      held += length;
      bytesInMemory += length;
      if (bytesInMemory > UPLOAD_LIMITS.bytesInMemory) throw serverBusy();
    }
    try {
      const bytes = await readFile(request, rules, hold).catch((error: unknown) => {
        throw error instanceof ApiError ? error : rules.notAFile();
      });
      return await process(bytes);
    } finally {
      bytesInMemory -= held;
    }
  });
}
