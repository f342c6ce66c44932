interface NativeJob<Value> {
  signal: AbortSignal | undefined;
  addProgressListener(jobId: number): { remove(): void };
  startJob(jobId: number): Promise<Value>;
  cancelJob(jobId: number): void;
}

let lastJobId = 0;

/**
 * Runs a native function that takes a job id, and forwards an abort to it. After an abort it still
 * waits for the function to settle, so that no native code is using the job's files afterwards.
 */
export async function runNativeJob<Value>(job: NativeJob<Value>): Promise<Value> {
  lastJobId += 1;
  const jobId = lastJobId;
  const cancelJob = (): void => job.cancelJob(jobId);
  const subscription = job.addProgressListener(jobId);
  job.signal?.addEventListener('abort', cancelJob);
  try {
    return await job.startJob(jobId);
  } finally {
    job.signal?.removeEventListener('abort', cancelJob);
    subscription.remove();
  }
}
