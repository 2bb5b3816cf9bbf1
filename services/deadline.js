export class DeadlineError extends Error {
  name = 'DeadlineError';
}

/** Runs `task(signal)`, and rejects after `ms` even when the task ignores the signal, as native calls can. */
export async function withDeadline(ms, task) {
  const controller = new AbortController();
  let timer;
  const expiry = new Promise((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new DeadlineError(`No answer within ${ms} ms`));
      controller.abort();
    }, ms);
  });
  try {
    return await Promise.race([task(controller.signal), expiry]);
  } finally {
    clearTimeout(timer);
  }
}
