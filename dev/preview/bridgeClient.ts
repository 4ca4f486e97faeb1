import {AppError} from '../../models';
import type {TaskOptions} from '../../services/interfaces';
import {throwIfAborted} from '../../services/jobs/cancellation';
import {
  BRIDGE_ROUTE,
  type BridgeMessage,
  type BridgeRequest,
} from './bridgeProtocol';

export type CallBridge = <Result>(
  method: string,
  args: unknown[],
  options?: TaskOptions,
) => Promise<Result>;

async function readOutcome(
  response: Response,
  options?: TaskOptions,
): Promise<BridgeMessage | undefined> {
  const reader = response.body
    ?.pipeThrough(new TextDecoderStream())
    .getReader();
  let message: BridgeMessage | undefined;
  let partialLine = '';
  for (
    let chunk = await reader?.read();
    chunk?.value;
    chunk = await reader?.read()
  ) {
    const lines = (partialLine + chunk.value).split('\n');
    partialLine = lines.pop() ?? '';
    for (const line of lines) {
      message = JSON.parse(line);
      if (message?.type === 'progress') {
        options?.onProgress(message.fraction);
      }
    }
  }
  return message;
}

export function createBridgeClient(workspace: string): CallBridge {
  return async <Result>(
    method: string,
    args: unknown[],
    options?: TaskOptions,
  ) => {
    const request: BridgeRequest = {workspace, method, args};
    const outcome = await fetch(BRIDGE_ROUTE, {
      method: 'POST',
      body: JSON.stringify(request),
      signal: options?.signal,
    })
      .then(response => readOutcome(response, options))
      .finally(() => options && throwIfAborted(options.signal));
    if (outcome?.type === 'result') {
      return outcome.value as Result;
    }
    throw outcome?.type === 'error'
      ? new AppError(outcome.code, outcome.message)
      : new Error(`bridge method ${method} returned no result`);
  };
}
